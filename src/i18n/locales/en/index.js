import alarms from "./alarms.json";
import backup from "./backup.json";
import calendar from "./calendar.json";
import categories from "./categories.json";
import common from "./common.json";
import notes from "./notes.json";
import notifications from "./notifications.json";
import plan from "./plan.json";
import ring from "./ring.json";
import settings from "./settings.json";
import stats from "./stats.json";
import tasks from "./tasks.json";
import timer from "./timer.json";

export default {
  alarms,
  backup,
  calendar,
  categories,
  common,
  notes,
  notifications,
  plan,
  ring,
  settings,
  stats,
  tasks,
  timer,
};
