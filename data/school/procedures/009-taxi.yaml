title: Taxi, wind correction and runway incursion avoidance
phase: ground
placements: { private: 1, commercial: 1 }
keywords: [taxiing, hold short, hot spot, ground control, climb into dive away, signs, markings]
objective: Taxi under control, with the controls set for the wind, always knowing where you are and what you are cleared to do.
setup:
  - Airport diagram in view, with the route and hot spots marked.
  - Program the avionics before you move.
steps:
  - id: weather
    text: Copy the ATIS or automated weather, set the altimeter, and have the transponder reporting altitude before you move.
  - id: clearance
    text: Write down the taxi clearance and read back the runway assignment, any clearance onto a runway and every hold-short instruction. Without a tower, announce your route.
  - id: brakes
    text: Roll forward, close the throttle and test the brakes, on both sides if two pilots are aboard.
  - id: speed
    text: Steer with the pedals along the yellow line, slowly enough to stop promptly. Reduce power before braking, and set {groundRpm} when stopped.
  - id: headwind
    text: With a quartering headwind, turn the wheel into the wind and hold it neutral in pitch.
    why: The raised aileron keeps the upwind wing down.
  - id: tailwind
    text: With a quartering tailwind, turn the wheel away from the wind and hold it forward.
    why: Wind from behind strikes the controls backward, and can lift the tail and a wing together.
  - id: instruments
    text: In turns, check that the heading and compass move freely, the turn indicator shows the turn, the ball swings outward and the attitude stays level.
  - id: hold
    text: Stop short of the solid lines of a runway holding marking. At a towered airport you need an explicit clearance for each runway you cross, active or not. Look both ways even when cleared.
  - id: lost
    text: If unsure of your position, get clear of any runway, stop, tell ground control and ask for progressive taxi.
tolerances:
  private:
    - Check the brakes, hold the controls for the wind, and obey every marking, sign and clearance.
  commercial:
    - Check the brakes, hold the controls for the wind, and obey every marking, sign and clearance.
errors:
  - Riding the brakes against power.
  - Looking down at a checklist or screen while moving.
  - Taxiing the usual route rather than the one issued.
  - Not moving the controls as each turn changes the wind.
acs: [PA.II.D, CA.II.D]
handbooks:
  - { book: AFH, section: Taxiing, page: 2-18 }
  - { book: PHAK, section: Runway Incursion Avoidance, page: 14-31 }
rules: [14 CFR 91.129(i), AIM 4-3-18, AIM 2-3-5]
pictures:
  - afh-3c-2-15-control-positions-of-the-nosewheel-airpl.png
  - phak-25-c-1-samples-and-explanations-of-standard-air.png
questions:
  - id: headwind
    step: headwind
    prompt: You taxi with the wind from the left front. How do you hold the wheel?
    answer: Left, neutral in pitch
    wrong:
      - Right, neutral in pitch
      - Right and fully forward
  - id: tailwind
    step: tailwind
    prompt: You taxi with the wind from the left rear. How do you hold the wheel?
    answer: Right and forward
    wrong:
      - Left and forward
      - Right and fully back
  - id: crossing
    step: hold
    certificate: commercial
    prompt: Your taxi route crosses a closed runway that ground control did not mention. What do you do?
    answer: Hold short and ask
    wrong:
      - Cross, since it is closed
      - Look, then cross
  - id: readback
    step: clearance
    prompt: Which parts of a taxi clearance must you always read back?
    answer: The runway assignment, any clearance onto a runway and every hold-short instruction
  - id: lost
    step: lost
    prompt: You lose track of your position on a taxiway at a towered airport. What do you do?
    answer: Stop clear of runways and tell ground
    wrong:
      - Roll on until you can read a sign
      - Turn around and retrace your route
