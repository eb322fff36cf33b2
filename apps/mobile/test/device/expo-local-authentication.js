import { phone, phoneState } from "../support/phone";

// `answer` is what the person does at a prompt: it resolves to true, or to false for Cancel.
phoneState(() => ({ owner: { hasPasscode: true, prompts: 0, answer: async () => true } }));

export const SecurityLevel = { NONE: 0, SECRET: 1 };

export const getEnrolledLevelAsync = async () => (phone.owner.hasPasscode ? SecurityLevel.SECRET : SecurityLevel.NONE);

export async function authenticateAsync() {
  phone.owner.prompts++;
  return (await phone.owner.answer()) ? { success: true } : { success: false, error: "user_cancel" };
}
