export const HomePlacePicker: (props: {
  onChoose: (place: { name: string; lat: number; lon: number }) => void;
}) => null = () => null;
