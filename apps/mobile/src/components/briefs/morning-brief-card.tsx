export const MorningBriefCard: (props: object) => null = () => null;
