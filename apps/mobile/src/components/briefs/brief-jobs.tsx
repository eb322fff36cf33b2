export const BriefJobs: (props: object) => null = () => null;
