title: Debrief and assessment
phase: postflight
placements: { cfi: 2 }
keywords:
  [
    critique,
    postflight briefing,
    grading,
    learner-centered,
    replay reconstruct reflect redirect,
    feedback,
    FOI,
  ]
objective: Help the learner judge the flight accurately, and leave with a few specific things to do next.
setup:
  - A private place, straight after the flight.
  - Your notes, the lesson's completion standards and the ACS.
steps:
  - id: replay
    text: "Replay: have the learner talk through the flight first, then add what you saw differently."
    why: After the checkride, their own assessment is the only one they will get.
  - id: reconstruct
    text: "Reconstruct: ask what they could have done differently at the key moments."
  - id: reflect
    text: "Reflect: ask what mattered most, what was hard and how the flight compared with the standard."
  - id: redirect
    text: "Redirect: ask where else today's lessons apply, and what they will change next time."
  - id: specific
    text: 'Give your own assessment in facts, with a cause and a cure: "You were 150 ft low in the steep turn because you looked inside. Hold the cowling on the horizon." Be as exact about what went well.'
  - id: few
    text: Choose the two or three points that matter most, with safety first.
    why: A tired learner who is given ten corrections keeps none of them.
  - id: grade
    text: 'Grade each maneuver together: describe, explain, practice or perform. Grade decisions as explain, practice or manage-decide. "Perform" means that the learner found and fixed errors without your help.'
  - id: honest
    text: If a standard was not met, say so plainly, and plan the extra practice. Treat a plateau as normal, and try another way of teaching it.
  - id: record
    text: Sign the logbook, complete the training record, and assign the study for the next lesson.
tolerances:
  cfi:
    - Use a suitable method to assess the learner's performance.
errors:
  - Doing all the talking.
  - Saying "good job" and nothing more.
  - Judging the person instead of the performance.
  - Passing a weak maneuver to spare feelings.
acs: [FI.I.D]
handbooks:
  - { book: AFH, section: Role of the Flight Instructor, page: 1-6 }
rules: [14 CFR 61.189(a), 14 CFR 61.51(h)]
questions:
  - id: four-steps
    step: redirect
    prompt: What are the four steps of a learner-centered debrief, in order?
    answer: Replay, reconstruct, reflect, redirect
  - id: who-first
    step: replay
    prompt: How does a learner-centered debrief begin?
    answer: The learner talks through the flight
    wrong:
      - You list the errors in order
      - You read out the grades
      - You assign the next reading
  - id: perform
    step: grade
    prompt: A learner flies a maneuver to standard, finding and fixing errors with no help. Which grade is that?
    answer: Perform
    wrong:
      - Practice
      - Explain
      - Describe
  - id: how-many
    step: few
    prompt: After a flight with many faults, which do you take up in the debrief?
    answer: The two or three that matter most
    wrong:
      - Every one, in order
      - Only those the learner noticed
      - None, for now
