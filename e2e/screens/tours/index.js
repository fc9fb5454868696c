import * as accountTours from "./account"
import * as agendaTours from "./agenda"
import * as bookingTours from "./booking"
import * as chatTours from "./chat"
import * as followUpTours from "./followUps"
import * as newRequestTours from "./newRequest"
import * as officeTours from "./office"
import * as requestTours from "./requests"
import * as signInTours from "./signIn"
import * as teamTours from "./team"

/** The catalogue: together, these tours reach every screen and its states. */
export const TOURS = [
  signInTours,
  requestTours,
  newRequestTours,
  chatTours,
  accountTours,
  officeTours,
  agendaTours,
  teamTours,
  // Last, since they add requests and visits that other tours would show.
  bookingTours,
  followUpTours,
].flatMap(Object.values)
