export const HomeForecast: (props: object) => null = () => null;
