import backup from "./backup.json";
import briefs from "./briefs.json";
import common from "./common.json";
import sharing from "./sharing.json";
import device from "./device.json";
import forecast from "./forecast.json";
import history from "./history.json";
import home from "./home.json";
import importing from "./importing.json";
import insights from "./insights.json";
import log from "./log.json";
import map from "./map.json";
import onboarding from "./onboarding.json";
import places from "./places.json";
import privacy from "./privacy.json";
import reminder from "./reminder.json";
import season from "./season.json";
import settings from "./settings.json";
import today from "./today.json";
import treatments from "./treatments.json";

export const pt = {
  backup,
  briefs,
  common,
  sharing,
  device,
  forecast,
  history,
  home,
  importing,
  insights,
  log,
  map,
  onboarding,
  places,
  privacy,
  reminder,
  season,
  settings,
  today,
  treatments,
};
