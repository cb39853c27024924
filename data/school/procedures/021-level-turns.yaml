title: Level turns
phase: maneuvers
placements: { private: 1, cfi: 1 }
keywords: [medium turn, coordination, adverse yaw, slip, skid, step on the ball, four fundamentals]
objective: Turn to a heading at a constant bank and altitude, in coordinated flight.
setup:
  - Trimmed in level flight at {cruisePower}.
  - A shallow turn is under about 20° of bank, and a medium turn from 20° to 45°.
steps:
  - id: clear
    text:
      - when: { wing: high }
        text: Lift the inside wing and look beneath it before you turn.
      - text: Before you turn, look to the outside, which the rising wing will hide, and then all through the turn.
  - id: roll
    text: Roll in with aileron and rudder together, in the same direction.
    why: The rising wing makes more drag and pulls the nose away from the turn. Rudder cancels this adverse yaw.
  - id: hold
    text: At the bank you want, bring the ailerons near neutral and ease off the rudder.
    why: A medium bank stays where you put it. A shallow one tends to level itself, and a steep one to steepen.
  - id: pitch
    text: Add enough back pressure to hold the nose on its line along the horizon.
    why: Part of the lift now turns the airplane, so the wing must make more to hold altitude.
  - id: ball
    text: Keep the ball centered by pressing the pedal on its side. A ball to the inside is a slip; a ball to the outside is a skid.
  - id: stall
    text: "Allow for a higher stall speed: it is {Vs1} clean with the wings level, and about 7% more at 30° of bank and 19% more at 45°."
  - id: rollout
    text: Lead the rollout by half the bank angle. Use aileron and rudder together and release the back pressure as the wings level.
tolerances:
  private:
    - Clear the area, then enter, hold and leave a coordinated level turn.
  cfi:
    - Enter, hold and roll out of a level turn while explaining it, and correct a learner's common errors.
errors:
  - Leaning away from the turn.
  - Climbing in right turns and descending in left ones, because the nose looks different from one seat.
  - Hurrying a turn with rudder.
acs: [AI.VIII.B]
handbooks:
  - { book: AFH, section: Level Turns, page: 3-11 }
  - { book: AFH, section: Establishing a Turn, page: 3-15 }
  - { book: PHAK, section: Forces in Turns, page: 5-22 }
pictures:
  - afh-3c-3-13-indications-of-a-slip-and-skid.jpg
  - afh-3c-3-15-overbanking-tendency.jpg
questions:
  - id: yaw
    step: roll
    prompt: You roll right and the nose first swings left. What was missing?
    answer: Right rudder
    wrong:
      - Left rudder
      - Back pressure
  - id: skid
    step: ball
    prompt: In a left turn the ball is out to the right. What is the airplane doing?
    answer: Skidding
    wrong:
      - Slipping
      - Overbanking
  - id: lead
    step: rollout
    prompt: In a turn at 30° of bank, how many degrees before the heading do you start to roll out?
    answer: 15°
    typed: true
  - id: stall
    step: stall
    prompt: A level turn raises the stall speed from its clean, wings-level value. What is that value?
    answer: "{Vs1}"
    typed: true
  - id: clear
    step: clear
    prompt: How do you clear a turn in this airplane?
    answer:
      - when: { wing: high }
        text: Lift the inside wing and look beneath it
      - text: Look to the outside, which the rising wing will hide, then all through the turn
