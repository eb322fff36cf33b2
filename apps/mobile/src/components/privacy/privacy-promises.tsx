export const PrivacyPromises: (props: {
  diaryInBriefs: boolean;
  onDiaryInBriefsChange: (value: boolean) => void;
}) => null = () => null;
