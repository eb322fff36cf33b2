export const DataSettings: (props: object) => null = () => null;
