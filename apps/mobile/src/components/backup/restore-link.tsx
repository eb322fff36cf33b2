export const RestoreLink: (props: object) => null = () => null;
