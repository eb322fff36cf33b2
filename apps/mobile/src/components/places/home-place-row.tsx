export const HomePlaceRow: (props: object) => null = () => null;
