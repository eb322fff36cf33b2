export const RecoveryScreen: (props: object) => null = () => null;
