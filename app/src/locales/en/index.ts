import { agenda } from "./agenda"
import { booking } from "./booking"
import { chat } from "./chat"
import { common } from "./common"
import { errors } from "./errors"
import { newRequest } from "./newRequest"
import { office } from "./office"
import { profile } from "./profile"
import { quotes } from "./quotes"
import { reminders } from "./reminders"
import { requests } from "./requests"
import { signIn } from "./signIn"
import { sync } from "./sync"
import { team } from "./team"

export const en = {
  agenda,
  booking,
  chat,
  common,
  errors,
  newRequest,
  office,
  profile,
  quotes,
  reminders,
  requests,
  signIn,
  sync,
  team,
}
