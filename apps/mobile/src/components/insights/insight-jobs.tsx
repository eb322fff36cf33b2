export const InsightJobs: (props: object) => null = () => null;
