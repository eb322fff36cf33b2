export const BriefSettings: (props: object) => null = () => null;
