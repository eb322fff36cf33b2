import type { appResources } from "@allergy-diary/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: (typeof appResources)["en"];
  }
}
