export const WeeklyBriefCard: (props: object) => null = () => null;
