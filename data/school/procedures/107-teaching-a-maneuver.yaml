title: "Teaching a maneuver: the preflight lesson"
phase: preflight
placements: { cfi: 1 }
keywords:
  [
    lesson plan,
    ground lesson,
    preflight briefing,
    demonstration-performance,
    telling and doing,
    FOI,
  ]
objective: Brief a maneuver so that the learner walks to the airplane knowing why it matters, how to fly it and what good looks like.
setup:
  - "A written lesson plan: objective, content, schedule, equipment, what each of you will do, and completion standards."
  - The learner's record, the airplane's handbook, the ACS, a model airplane and a whiteboard.
steps:
  - id: purpose
    text: Open with a real situation in which the maneuver matters, then state the objective.
  - id: known
    text: Ask a few open questions to find what the learner already knows, and build from there.
    why: New skills attach to old ones. A steep turn starts from the medium turn they can already fly.
  - id: explain
    text: Explain only the aerodynamics that the maneuver needs, using the model and a drawing.
  - id: sequence
    text: "Walk through set-up, entry, maneuver and recovery: where to look, what to move and what to expect. Use this airplane's figures, such as {Vmaneuver} for entry to maneuvers."
    why: What is learned first sticks hardest, so it must be right the first time.
  - id: errors
    text: Name the two or three likeliest errors, with how each looks and how to correct it.
  - id: risks
    text: Have the learner name the risks. Agree on the lowest altitude, the clearing turns and the exchange of controls.
  - id: standard
    text: State the completion standard for today, and how it compares with the ACS.
  - id: check
    text: Have the learner chair-fly the maneuver aloud, and mend any gap before you leave the room.
    why: '"Any questions?" shows nothing. Teaching it back shows what they understood.'
  - id: flight
    text: "In the air, go in three stages: you tell and you do; the learner tells and you do; the learner tells and does, while you assess."
tolerances:
  cfi:
    - Teach from a lesson plan, with suitable methods and aids.
    - Cover the maneuver's purpose, its elements and common errors, and its completion standards.
errors:
  - Lecturing without asking anything.
  - Telling all you know instead of what this flight needs.
  - Demonstrating it differently from the way you briefed it.
  - Saving the explanation for the noisy cockpit.
acs: [AI.IV.A]
handbooks:
  - { book: AFH, section: Role of the Flight Instructor, page: 1-6 }
  - { book: AFH, section: Airman Certification Standards (ACS) and PTS, page: 1-9 }
rules: [14 CFR 61.185, 14 CFR 61.187]
questions:
  - id: primacy
    step: sequence
    prompt: Which law of learning is the reason to teach a maneuver correctly the first time?
    answer: Primacy
    wrong:
      - Recency
      - Readiness
      - Intensity
  - id: check
    step: check
    prompt: What best shows that a learner understood your preflight briefing?
    answer: They chair-fly it aloud
    wrong:
      - They have no questions
      - They took notes on every point you made
      - They can recite the ACS tolerances
  - id: middle-stage
    step: flight
    prompt: You have demonstrated a maneuver while explaining it. What is the next stage?
    answer: The learner tells while you fly
    wrong:
      - The learner flies it in silence
      - You fly it again without talking
      - The learner flies while you grade it
  - id: agree
    step: risks
    prompt: Which three safety points do you agree on before teaching a maneuver in flight?
    answer: The lowest altitude, the clearing turns and the exchange of controls
