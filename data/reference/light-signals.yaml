# The meanings keep the wording of 14 CFR 91.125; a test compares them with it and with the AIM.
signals:
  - name: Steady green
    ground: Cleared for takeoff
    flight: Cleared to land
  - name: Flashing green
    ground: Cleared to taxi
    flight: Return for landing (to be followed by steady green at proper time)
  - name: Steady red
    ground: Stop
    flight: Give way to other aircraft and continue circling
  - name: Flashing red
    ground: Taxi clear of runway in use
    flight: Airport unsafe—do not land
  - name: Flashing white
    ground: Return to starting point on airport
    flight: Not applicable
  - name: Alternating red and green
    ground: Exercise extreme caution
    flight: Exercise extreme caution
notes:
  - By day, move the ailerons or rudder on the ground, and rock the wings in flight.
  - At night, blink the landing light or the navigation lights.
rules: [14 CFR 91.125, AIM 4-3-13, AIM 4-2-13]
