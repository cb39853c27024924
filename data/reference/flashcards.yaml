# Model-written. A `sign` lists its panels from left to right; a `marking` names a drawing in
# scripts/reference/markings.ts, seen from above with the airplane heading up the page.
- id: runway-hold-sign
  sign: [mandatory 15-33]
  looks: White 15-33 on red
  name: Runway holding position sign
  meaning: Runway 15-33 is ahead. The threshold of 15 is to your left and that of 33 to your right. With a tower, stop unless cleared to enter or cross; without one, go on only when you are sure that it is clear.
  rules: [AIM 2-3-8, AIM 2-3-5]
- id: takeoff-end-sign
  sign: [mandatory 33]
  looks: White 33 on red
  name: Holding position sign at the takeoff end
  meaning: This taxiway meets runway 33 at its beginning, so only one number is shown. Hold here as at any runway.
  rules: [AIM 2-3-8]
- id: located-hold-sign
  sign: [location T, mandatory 18-36]
  looks: A yellow T on black, beside white 18-36 on red
  name: Location sign with a runway holding position sign
  meaning: You are on taxiway T, at the holding position for runway 18-36. The threshold of 18 is to your left.
  rules: [AIM 2-3-8, AIM 2-3-9]
- id: approach-sign
  sign: [mandatory 15-APCH]
  looks: White 15-APCH on red
  name: Runway approach area holding position sign
  meaning: The taxiway ahead passes through the approach area of runway 15. Stop here when ATC tells you to hold short of the runway 15 approach.
  rules: [AIM 2-3-8, AIM 2-3-5]
- id: approach-departure-sign
  sign: [mandatory 15 APCH - 33 DEP]
  looks: White 15 APCH - 33 DEP on red
  name: Approach and departure area holding position sign
  meaning: The taxiway ahead passes through both the approach area of runway 15 and the departure area of runway 33. Stop here when ATC tells you to hold short of either.
  rules: [AIM 2-3-8, AIM 2-3-5]
- id: ils-sign
  sign: [mandatory ILS]
  looks: White ILS on red
  name: ILS critical area holding position sign
  meaning: An airplane beyond this sign can disturb the ILS signal. When told to hold short of the ILS critical area, stop here and go on only with a clearance.
  rules: [AIM 2-3-8, AIM 2-3-5]
- id: no-entry-sign
  sign: [no-entry]
  looks: A white ring around a white bar, on red
  name: No entry sign
  meaning: Aircraft may not go in. It may be a one-way taxiway, or a road that could be taken for a taxiway.
  rules: [AIM 2-3-8]
- id: taxiway-location-sign
  sign: [location B]
  looks: A yellow B on black, with a yellow border
  name: Taxiway location sign
  meaning: You are on taxiway B.
  rules: [AIM 2-3-9]
- id: runway-location-sign
  sign: [location 22]
  looks: A yellow 22 on black, with a yellow border
  name: Runway location sign
  meaning: You are on runway 22. Check it against your compass, since these signs stand where runways are easy to confuse.
  rules: [AIM 2-3-9]
- id: runway-boundary-sign
  sign: [runway-boundary]
  looks: Two solid black lines above two dashed ones, on yellow
  name: Runway boundary sign
  meaning: You see it as you leave a runway. You are clear once the whole airplane is past the hold line beside it.
  rules: [AIM 2-3-9]
- id: ils-boundary-sign
  sign: [ils-boundary]
  looks: A black ladder on its side, on yellow
  name: ILS critical area boundary sign
  meaning: You see it as you leave the ILS critical area. You are clear once the whole airplane is past the marking beside it.
  rules: [AIM 2-3-9]
- id: direction-sign
  sign: [direction ← K]
  looks: A black left arrow and K, on yellow
  name: Direction sign
  meaning: Turn left for taxiway K. Beside a runway it marks an exit, and stands on the same side as the exit.
  rules: [AIM 2-3-10]
- id: crossing-taxiway-sign
  sign: [location A, direction ← E →]
  looks: A yellow A on black, beside a black E between left and right arrows on yellow
  name: Location sign with a crossing taxiway
  meaning: You are on taxiway A. Taxiway E crosses ahead, and runs both left and right.
  rules: [AIM 2-3-10]
- id: sign-array
  sign: [direction ← F, location C, direction G ↗, direction H →]
  looks: On yellow, a left arrow and F; on black, C; on yellow, G with an arrow ahead and right, and H with a right arrow
  name: Direction sign array
  meaning: You are on taxiway C. Turn left for F, bear right for G, or turn right for H. The panels run clockwise from your left.
  rules: [AIM 2-3-10]
- id: inbound-sign
  sign: [direction FUEL →]
  looks: Black FUEL and a right arrow, on yellow
  name: Inbound destination sign
  meaning: Turn right for the place where aircraft are fueled.
  rules: [AIM 2-3-11]
- id: common-route-sign
  sign: [direction 27 • 33 →]
  looks: Black 27, a dot, 33 and a right arrow, on yellow
  name: Outbound destination sign, common route
  meaning: Turn right for both runway 27 and runway 33. The dot reads as "and".
  rules: [AIM 2-3-11]
- id: split-route-sign
  sign: [direction ← 5, direction 13 ↑]
  looks: On yellow, a left arrow and 5, a dividing line, then 13 and an arrow straight ahead
  name: Outbound destination sign, different routes
  meaning: Turn left for runway 5, or go straight on for runway 13.
  rules: [AIM 2-3-11]
- id: distance-sign
  sign: [distance 3]
  looks: A white 3 on black
  name: Runway distance remaining sign
  meaning: 3,000 ft of runway remain ahead of you.
  rules: [AIM 2-3-13]
- id: hold-line
  marking: holdLineEntering
  looks: Four yellow lines across your path, the nearer two solid and the farther two dashed
  name: Runway holding position marking, from the holding side
  meaning: The solid lines are on your side, so the runway is ahead. Keep all of the airplane short of them until cleared to enter or cross or, without a tower, until you are sure that it is clear.
  rules: [AIM 2-3-5]
- id: hold-line-leaving
  marking: holdLineLeaving
  looks: Four yellow lines across your path, the nearer two dashed and the farther two solid
  name: Runway holding position marking, from the runway side
  meaning: The dashed lines are on your side, so you are leaving the runway. Keep going until the whole airplane is across; only then are you clear.
  rules: [AIM 2-3-5, AIM 4-3-21]
- id: ils-hold-line
  marking: ilsHoldLine
  looks: Two solid yellow lines across your path, joined by pairs of rungs
  name: ILS critical area holding position marking
  meaning: The ILS critical area begins here. When told to hold short of it, keep all of the airplane behind the marking, and cross only with a clearance.
  rules: [AIM 2-3-5]
- id: taxiway-hold-line
  marking: taxiwayHoldLine
  looks: One dashed yellow line across your path
  name: Holding position marking for an intersecting taxiway
  meaning: Stop behind it when ATC tells you to hold short of the taxiway ahead.
  rules: [AIM 2-3-5]
- id: nonmovement-boundary
  marking: nonmovementBoundary
  looks: Two yellow lines across your path, the nearer solid and the farther dashed
  name: Nonmovement area boundary
  meaning: You are on the solid side, in the nonmovement area. ATC controls the dashed side, so while the tower is open get a clearance before you cross.
  rules: [AIM 2-3-6, AIM 4-3-18]
- id: enhanced-centerline
  marking: enhancedCenterline
  looks: A solid yellow line ahead, with yellow dashes along both sides
  name: Enhanced taxiway centerline
  meaning: A runway hold line is no more than 150 ft ahead. Be ready to stop unless you are cleared onto or across the runway.
  rules: [AIM 2-3-4]
- id: painted-hold-sign
  marking: paintedHoldSign
  looks: White 4-22 on red, painted on both sides of the centerline before four yellow lines
  name: Surface painted holding position sign
  meaning: It repeats the red sign at the side. Runway 4-22 lies beyond the hold line, with the threshold of 4 to your left.
  rules: [AIM 2-3-5]
- id: painted-taxiway-signs
  marking: paintedTaxiwaySigns
  looks: Painted left of the centerline, a left arrow and D in black on yellow; right of it, a yellow B on black
  name: Surface painted direction and location signs
  meaning: You are on taxiway B, and taxiway D is a left turn ahead.
  rules: [AIM 2-3-4]
- id: solid-edge
  marking: solidEdge
  looks: A double solid yellow line along each side of your path
  name: Continuous taxiway edge marking
  meaning: The pavement beyond it is not meant for aircraft. Do not cross.
  rules: [AIM 2-3-4]
- id: dashed-edge
  marking: dashedEdge
  looks: A double dashed yellow line along the right of your path
  name: Dashed taxiway edge marking
  meaning: The pavement beyond it, such as an apron, is meant for aircraft, and the line may be crossed.
  rules: [AIM 2-3-4]
- id: position-marking
  marking: geographicPosition
  looks: A black 7 on a pink disc, in a black ring and a white ring, left of the centerline
  name: Geographic position marking
  meaning: It tells you and ATC where you are on a low-visibility taxi route. This is position 7.
  rules: [AIM 2-3-4]
- id: threshold
  marking: threshold
  looks: Eight long white stripes side by side, then the number 20
  name: Threshold marking and runway designator
  meaning: The runway available for landing begins at the stripes. Its magnetic direction is about 200°.
  rules: [AIM 2-3-3]
- id: aiming-point
  marking: aimingPoint
  looks: A broad white block on each side of a dashed white centerline
  name: Aiming point marking
  meaning: A point to aim at when landing, about 1,000 ft past the threshold.
  rules: [AIM 2-3-3]
- id: touchdown-zone
  marking: touchdownZone
  looks: Three narrow white bars on each side of a dashed white centerline
  name: Touchdown zone marking
  meaning: Groups of three, two and one bars mark the touchdown zone in steps of 500 ft.
  rules: [AIM 2-3-3]
- id: displaced-threshold
  marking: displacedThreshold
  looks: White arrows along the centerline, then a row of arrowheads and a white bar across the pavement
  name: Displaced threshold
  meaning: Do not touch down before the bar. The pavement with arrows may be used for taxi, for takeoff, and for the rollout of a landing from the other end.
  rules: [AIM 2-3-3]
- id: chevrons
  marking: chevrons
  looks: Yellow chevrons across the pavement before the runway, pointing toward it
  name: Chevrons
  meaning: This pavement, such as a blast pad or stopway, is not for taxi, takeoff or landing.
  rules: [AIM 2-3-3]
- id: demarcation-bar
  marking: demarcationBar
  looks: A yellow bar across the pavement, with yellow chevrons before it and a white arrow after it
  name: Demarcation bar
  meaning: It divides a blast pad, stopway or taxiway from a runway with a displaced threshold. Here the takeoff may start beyond the bar, but a landing must wait for the white threshold bar farther on.
  rules: [AIM 2-3-3]
- id: closed
  marking: closed
  looks: A large yellow X on the pavement
  name: Closed runway or taxiway
  meaning: Do not use it. A temporary closure may not be marked at all, so check NOTAMs.
  rules: [AIM 2-3-6]
