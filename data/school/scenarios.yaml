# The invented school's scenarios. They are model-written, and no instructor has checked them.
- id: silence-after-takeoff
  title: Silence at 400 feet
  certificate: private
  situation: You are climbing through 400 ft AGL with the runway behind you when the engine quits. There are houses to the left and a rough field ahead and slightly right. What do you do first, and where do you go?
  points:
    - The nose comes down before anything else. In a climb attitude the speed decays within seconds.
    - The field ahead is the answer. A turn back from this height invites a stall and spin, and no one turn-back altitude suits every airplane, pilot and day.
    - Secure the engine only as time allows, and keep flying until the airplane stops.
    - Ask what the student said in the takeoff briefing. This decision should have been made on the ground.
  procedures: [engine-failure-after-takeoff, takeoff-briefing]

- id: door-on-climb-out
  title: A door opens on climb-out
  certificate: private
  situation: Just after lift-off, with no room left to land, a door pops open. It is loud, a chart is blowing around, and your passenger grabs your arm. What matters now?
  points:
    - The airplane still flies. The danger is a pilot who stops flying it to deal with the noise.
    - Keep climbing at {Vy} to pattern altitude, and leave the door alone near the ground.
    - One calm sentence to the passenger is enough. What could the passenger briefing have covered?
    - Fly a normal pattern with the whole checklist, and close the door on the ground.
  procedures: [door-open-in-flight, flight-deck-and-briefing]

- id: fading-power
  title: Power fades on a humid day
  certificate: private
  situation: You are in cruise on a mild, humid afternoon. Over ten minutes you have twice added throttle to hold altitude, and now the engine is running rough. What could it be?
  points:
    - when: { induction: carburetor }
      text: Suspect carburetor ice, which forms well above freezing. Apply full carburetor heat and leave it on, even though the roughness may get worse before it clears.
    - when: { induction: injected }
      text: This engine is fuel-injected. Think of a restricted air intake, the mixture, the fuel supply and the ignition, and work through them in the procedure's order.
    - Adding throttle hid the symptom. What would have made the student notice it the first time?
    - Turn toward an airport while troubleshooting, keep the altitude, and fly no slower than {Vg}.
    - Unless the cause is found and cured, land at the nearest airport.
  procedures: [engine-roughness-and-induction-icing]

- id: lowering-ceiling
  title: The ceiling comes down on a solo cross-country
  certificate: private
  situation: On the second leg of a daytime solo cross-country you have descended twice to stay below the clouds. A ridge lies ahead, the visibility looks like 4 miles and is falling, and the airplane is booked after you. What now?
  points:
    - A second unplanned descent is the cue to turn around or divert, while the way back is still open.
    - A student pilot needs at least 3 statute miles of visibility by day and must keep the surface in sight. Limits in the student's logbook are binding too.
    - Name the pressure. The next booking is the school's problem, and not a reason to cross the ridge.
    - Who can help? Have the student make the call to ATC aloud, starting with "student pilot".
    - If cloud is entered anyway, go to the instruments, turn gently to the reciprocal and declare an emergency.
  procedures: [diversion, inadvertent-imc]
  rules: [14 CFR 61.89(a), 14 CFR 91.155, 14 CFR 91.3]

- id: headwind-and-fuel
  title: The headwind eats the reserve
  certificate: private
  situation: At the halfway checkpoint you are well behind your plan. At this groundspeed you will land after dark with about 25 minutes of fuel. An airport that sells fuel is 10 miles off your course. Do you stop?
  points:
    - Yes. Twenty-five minutes leaves nothing for a closed runway, a go-around or an error in the fuel burn.
    - To begin a VFR flight in an airplane, the rule asks for 30 minutes beyond the first landing by day and 45 at night, at normal cruising speed. That is a floor for planning, not a target.
    - Work from time flown and the known burn, and compare the gauges. When they disagree, believe the lower figure.
    - Telling ATC "minimum fuel" does not get priority. If priority is needed, declare an emergency and give the fuel in minutes.
  procedures: [cruise-power-leaning-and-fuel-management, diversion]
  rules: [14 CFR 91.151(a), AIM 5-5-15]

- id: dead-position-light
  title: A position light is out
  certificate: private
  situation: During an afternoon preflight you find the left position light dead. The airplane has no minimum equipment list, and you expect to be back 20 minutes after sunset. Can you go?
  points:
    - Not as planned. Position lights must be on from sunset to sunrise, so the flight would have to end before sunset.
    - For a day flight, first confirm that the light is not required by the type certification, the equipment list, the operating rules or an airworthiness directive.
    - It must then be removed, or deactivated, and placarded, with any maintenance recorded. A pilot or mechanic must also find that it is no hazard.
    - What happens to the plan if the return is delayed? Another airplane may be the simpler answer.
  procedures: [airworthiness]
  rules: [14 CFR 91.209(a), 14 CFR 91.213(d), 14 CFR 91.205]

- id: need-an-alternate
  title: Is an alternate needed?
  certificate: instrument
  situation: You will arrive at 1500Z at an airport with an ILS. Its forecast is 2,500 overcast and 5 miles, with temporary periods of 1,500 overcast from 1530Z. Must you file an alternate, and what weather must it have?
  points:
    - Yes. To go without one, the ceiling must be at least 2,000 ft and the visibility at least 3 statute miles from 1 hour before to 1 hour after arrival. The temporary ceiling falls inside that window.
    - The standard alternate minimums are 600 ft and 2 statute miles with a precision approach, and 800 ft and 2 with a nonprecision approach. Minimums published for the procedure replace them.
    - Carry fuel to the destination, then to the alternate, then for 45 minutes at normal cruising speed.
    - An airport under the same weather may be legal and useless. Where is the nearest good weather?
  procedures: [ifr-planning-alternates-and-fuel]
  rules: [14 CFR 91.169, 14 CFR 91.167]

- id: quiet-frequency
  title: The frequency goes quiet in cloud
  certificate: instrument
  situation: You are in cloud at your assigned 4,000 ft, on your cleared route, and were told to expect 6,000 ten minutes after departure. That time has now come. The next segment has a minimum IFR altitude of 7,000 ft. Nobody answers on either radio. What do you fly?
  points:
    - Rule out the simple causes first. Try the volume, the audio panel, the headset, the last frequency and 121.5. Then squawk 7600.
    - Stay on the assigned route. Have the student say what would apply on a vector, or with no route assigned.
    - For each segment, fly the highest of the assigned, the expected and the minimum IFR altitude. That is 6,000 ft now, and 7,000 ft on the next segment.
    - On reaching VFR conditions, stay in them and land as soon as practicable.
    - Two dead radios may mean a dying electrical system. What do the volts and amps show?
  procedures: [ifr-lost-communications, alternator-failure]
  rules: [14 CFR 91.185, AIM 6-4-1, AIM 6-4-2]

- id: lights-at-minimums
  title: Only the approach lights at minimums
  certificate: instrument
  situation: You reach decision altitude on an ILS, on course and on speed. You can see the white approach lights and nothing else. May you go on?
  points:
    - Only if the flight visibility is at least what the approach requires, and a normal descent to the runway is possible.
    - The approach lights alone allow descent to 100 ft above the touchdown zone elevation. Going lower needs the red terminating bars, the red side row bars, or another of the listed runway references.
    - If any of these conditions is lost, even below decision altitude, start the missed approach at once.
    - Being allowed to continue is not a reason to. What are the student's personal minimums, and was the first step of the missed approach briefed?
  procedures: [ils-approach, missed-approach, landing-from-an-instrument-approach]
  rules: [14 CFR 91.175(c), 14 CFR 91.175(e)]

- id: flight-for-a-friend
  title: A friend offers to pay
  certificate: commercial
  situation: A week after your commercial checkride, a friend asks you to rent an airplane and fly two of her clients to a meeting. She will pay for the airplane and your time. Can you accept?
  points:
    - Not as offered. Supplying both airplane and pilot to carry people for pay generally takes an operating certificate as well as a pilot certificate.
    - A commercial certificate lets you be paid as a pilot only where the operation itself meets the rules that apply to it.
    - Who has operational control? Compare being hired to fly an airplane that she owns and operates.
    - Some paid work, such as student instruction, ferry flights and aerial photography, is excepted from Part 119. Carrying clients to a meeting is not on that list.
  rules: [14 CFR 61.133(a), 14 CFR 119.1(e), 14 CFR 119.5]

- id: high-over-the-weather
  title: Climbing over a cloud layer
  certificate: commercial
  situation: To stay clear of a rising layer on a long VFR leg, you consider an hour at 13,500 ft. The airplane is unpressurized and carries no oxygen. Your passenger says that he feels fine. What do you decide?
  points:
    - Do not go up for that hour. Above 12,500 ft cabin pressure altitude, up to and including 14,000 ft, the required crew must use oxygen for the part of the flight there that exceeds 30 minutes.
    - Above 14,000 ft the crew must use it all the time, and above 15,000 ft every occupant must be provided with it.
    - Feeling fine is one of the signs of hypoxia. Judgment fades below the altitudes in the rule, and night vision lower still.
    - How much climb does the airplane have left up there, and how would you get down through the layer? Turning back is still open now.
  procedures: [oxygen-and-pressurization, diversion]
  rules: [14 CFR 91.211(a), AIM 8-1-2]

- id: night-electrical
  title: Low voltage at night
  certificate: commercial
  situation: Forty minutes from home on a clear night, you notice a low-voltage indication. You do not know how long it has been there. A lighted airport with no tower is 12 miles away. What is your plan?
  points:
    - The engine's magnetos do not need the battery. The radios and lights do, and the charge that is left is unknown.
    - Confirm the failure, try the checklist's reset once unless there is a smell of burning, and shed all the load that you can.
    - Declare the emergency while you can still transmit, and land at the nearest suitable airport instead of going home.
    - Pilot-controlled runway lights need a working radio. When will you turn them on, and where is your flashlight?
    - when: { flapControl: electric }
      text: The flaps are electric, so be ready to land without them.
    - when: { gear: retractable }
      text: The gear's pump and lights are electric, so review the emergency extension before the battery is gone.
  procedures: [alternator-failure, night-preparation-takeoff-and-landing]
  rules: [14 CFR 91.3]

- id: frozen-on-the-controls
  title: The learner will not let go
  certificate: cfi
  situation: On short final your learner pulls the nose up, lets the speed decay and stops answering. You say "I have the flight controls", and the grip tightens. What do you do, now and afterward?
  points:
    - Repeat the command loudly with the learner's name, and overpower the controls. Reduce the angle of attack, add power and go around.
    - Explain nothing until the airplane is safe and the learner can listen.
    - Look for the earlier signs, such as silence, short answers or a fixed stare. At what limit should you have taken over?
    - Debrief on the ground without blame, and plan a next lesson that rebuilds confidence at altitude.
  procedures: [right-seat-flying, go-around, debrief-and-assessment]

- id: lapsed-solo-endorsement
  title: Another instructor's student wants a signature
  certificate: cfi
  situation: A student you have never flown with is booked to solo in an hour. The last solo endorsement in the logbook is 95 days old, and the student's own instructor is away. The student asks you to sign. Do you?
  points:
    - No. Solo flight needs an endorsement for the make and model from an instructor who gave the training within the preceding 90 days, so the student cannot go on the old one either.
    - Before you authorize a solo, you must yourself have trained the student in that or a similar make and model, and found the student proficient.
    - Offer to turn the booking into a dual lesson, with no promise about its result.
    - What else would you look at? Consider the student pilot certificate, the medical qualification, the pre-solo knowledge test and any limits in the logbook.
  procedures: [endorsements-and-records, first-solo-and-solo-limits]
  rules: [14 CFR 61.87(n), 14 CFR 61.87(p), 14 CFR 61.195(d)]
