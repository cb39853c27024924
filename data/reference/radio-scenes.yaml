# Model-written. Parentheses stand for what the school's data does not hold: never put a frequency,
# taxiway, altitude, transponder code or pattern direction here.
- id: taxi-request
  field: towered
  title: Ask to taxi
  situation: You are parked at {airport} with the current weather, ready to leave VFR for {other}. Make the first call.
  say: "{airport} Ground, {callSign}, at (place on the airport), ready to taxi, V-F-R to {other}, information (ATIS letter)."
  why: Say whom you are calling, who you are, where you are and what you want. Give the letter if there is an ATIS, and add "student pilot" if you are one.
  rules: [AIM 4-2-3, AIM 4-3-18]
- id: taxi-readback
  field: towered
  title: Read back a taxi clearance
  situation: Ground answers your call.
  heard: "{callSign}, {airport} Ground, runway {runway}, taxi via (taxiways)."
  say: "Runway {runway}, taxi via (taxiways), {callSign}."
  why: Always read back the runway. This clearance does not let you enter it, or cross any runway on the way; each crossing needs its own clearance.
  rules: [AIM 4-3-18]
- id: ready
  field: towered
  title: Ready for departure
  situation: The run-up is done and you are stopped at the hold line of runway {runway}, bound for {other}.
  say: "{airport} Tower, {callSign}, holding short of runway {runway}, ready for departure, V-F-R to {other}."
  why: Change to the tower yourself when you are ready, unless told otherwise. If you are not at the runway's end, name the intersection.
  rules: [AIM 4-3-14, AIM 4-3-10]
- id: hold-short
  field: towered
  title: Hold short
  situation: You have told the tower that you are ready.
  heard: "{callSign}, {airport} Tower, hold short of runway {runway}, landing traffic."
  say: "Hold short of runway {runway}, {callSign}."
  why: The controller must hear "hold short", the runway and your call sign. "Roger" or "wilco" will not do. Keep all of the airplane behind the line.
  rules: [AIM 4-3-18, AIM 2-3-5]
- id: line-up
  field: towered
  title: Line up and wait
  situation: The landing airplane has passed you and is rolling out.
  heard: "{callSign}, runway {runway}, line up and wait."
  say: "Runway {runway}, line up and wait, {callSign}."
  why: Check the final, taxi onto the runway and stop. This is not a takeoff clearance. If you are left waiting with no reason given, ask.
  rules: [AIM 5-2-5]
- id: takeoff
  field: towered
  title: Cleared for takeoff
  situation: You are lined up and the runway ahead is clear.
  heard: "{callSign}, runway {runway}, cleared for takeoff."
  say: "Runway {runway}, cleared for takeoff, {callSign}."
  why: Read back the whole runway designation, and check it against the painted number and your compass.
  rules: [AIM 4-4-7, AIM 4-3-18]
- id: inbound
  field: towered
  title: Call the tower inbound
  situation: You are 15 miles from {airport} with the current weather, and want to land. No other controller is working you.
  say: "{airport} Tower, {callSign}, one five miles (direction), (altitude), information (ATIS letter), landing."
  why: Call about 15 miles out, with your full call sign. If the airport lies in Class B or C airspace, call approach control first.
  rules: [AIM 4-3-2, AIM 4-2-3]
- id: standby
  field: towered
  title: An answer without your call sign
  situation: You have called inbound and are nearing Class D airspace.
  heard: "Aircraft calling {airport} Tower, standby."
  say: "(Say nothing, and stay outside the Class D airspace.)"
  why: Communication is established only when the controller uses your call sign. "{callSign}, standby" would let you enter Class D, unless you were told to remain outside. Class B always needs a clearance.
  rules: [AIM 3-2-5, AIM 3-2-3]
- id: landing
  field: towered
  title: Cleared to land
  situation: You are in the pattern at {airport}.
  heard: "{callSign}, runway {runway}, cleared to land."
  say: "Runway {runway}, cleared to land, {callSign}."
  why: If you are on final and have not heard this, ask. Without a clearance, go around.
  rules: [AIM 4-4-7, 14 CFR 91.129(i)]
- id: go-around
  field: towered
  title: Told to go around
  situation: You are on short final to runway {runway}.
  heard: "{callSign}, go around, traffic on the runway."
  say: "Going around, {callSign}."
  why: Fly first. Add power and start the climb, then answer. Your landing clearance is gone, so you need a new one.
  rules: [AIM 4-2-3, 14 CFR 91.123]
- id: clear
  field: towered
  title: After landing
  situation: You have left runway {runway} and stopped with the whole airplane past the hold line.
  heard: "{callSign}, contact Ground."
  say: "Contact Ground, {callSign}. (Change frequency.) {airport} Ground, {callSign}, clear of runway {runway} at (taxiway), request taxi to (parking)."
  why: Stay with the tower until told to change. If you are unsure of the way, ask for progressive taxi instructions.
  rules: [AIM 4-3-21, AIM 4-3-18]
- id: mayday
  field: towered
  title: Declare an emergency
  situation: Your engine has failed while you are on the tower's frequency. You have best glide speed and a field picked out.
  say: "Mayday, mayday, mayday, {airport} Tower, {callSign}, {type}, engine failure, landing in a field, (position and heading), (altitude), (number) on board."
  why: Fly the airplane first, and use the frequency that you are on. If nobody answers, squawk 7700 and call on 121.5. "Pan-pan", three times, is for urgency short of distress.
  rules: [AIM 6-3-1, AIM 6-3-2]
- id: announce-taxi
  field: nontowered
  title: Taxi out
  situation: You have listened on the common traffic advisory frequency at {airport} and are about to taxi to runway {runway}.
  say: "{airport} traffic, {callSign}, {type}, (place on the airport), taxiing to runway {runway}, {airport}."
  why: Begin and end with the airport's name as charted, because several airports may share the frequency. Give the runway's number, never "the active".
  rules: [AIM 4-1-9]
- id: announce-departure
  field: nontowered
  title: Depart
  situation: You are holding short of runway {runway}, bound for {other}. The base and final are clear.
  say: "{airport} traffic, {callSign}, departing runway {runway}, departing the pattern to the (direction), climbing to (altitude), {airport}."
  why: Call before you cross the hold line, and look as well as listen. Some aircraft have no radio.
  rules: [AIM 4-1-9]
- id: unicom
  field: nontowered
  title: Ask UNICOM for an advisory
  situation: You are 10 miles from {airport}. Suppose that it has a UNICOM, and that you could not get the weather.
  say: "{airport} UNICOM, {callSign}, one zero miles (direction), descending through (altitude), landing {airport}, request wind and runway information, {airport}."
  why: UNICOM gives information and never a clearance. The choice of runway is yours.
  rules: [AIM 4-1-9]
- id: announce-inbound
  field: nontowered
  title: Ten miles out
  situation: You are 10 miles from {airport}, planning a full stop on runway {runway}.
  say: "{airport} traffic, {callSign}, {type}, one zero miles (direction), (altitude), inbound for runway {runway}, full stop, {airport}."
  why: Your type tells others what to look for. Listen before you speak, and do not ask "any traffic in the area, please advise".
  rules: [AIM 4-1-9]
- id: announce-downwind
  field: nontowered
  title: Downwind
  situation: You are joining the downwind for runway {runway} at pattern altitude, to land.
  say: "{airport} traffic, {callSign}, entering (left or right) downwind, runway {runway}, full stop, {airport}."
  why: Turns are to the left unless the airport shows right traffic for that runway. Look it up in the Chart Supplement before you go.
  rules: [AIM 4-1-9, AIM 4-3-3, 14 CFR 91.126(b)]
- id: announce-base
  field: nontowered
  title: Base
  situation: You are turning base for runway {runway}.
  say: "{airport} traffic, {callSign}, (left or right) base, runway {runway}, full stop, {airport}."
  why: Look along the final for anyone coming straight in before you turn onto it.
  rules: [AIM 4-1-9]
- id: announce-final
  field: nontowered
  title: Final
  situation: You are on final for runway {runway}, and have decided on a touch-and-go.
  say: "{airport} traffic, {callSign}, final, runway {runway}, touch-and-go, {airport}."
  why: Say what kind of landing it is, so that those behind you and those waiting can plan.
  rules: [AIM 4-1-9]
- id: announce-clear
  field: nontowered
  title: Clear of the runway
  situation: You have landed on runway {runway} and turned off.
  say: "{airport} traffic, {callSign}, clear of runway {runway}, {airport}."
  why: Say it only when the whole airplane is past the hold line.
  rules: [AIM 4-1-9, AIM 2-3-5]
