title: Wake turbulence and wind shear avoidance
phase: takeoff
placements: { private: 1, cfi: 1 }
keywords: [wake, vortex, vortices, windshear, microburst, LLWS, gust, heavy jet]
objective: Keep out of another aircraft's wake and out of low-level wind shear, and escape promptly if you meet shear.
setup:
  - Note the wind, the larger traffic, and where each one lifts off or touches down.
  - Avoiding wake is your job under VFR, whether or not ATC warns you.
steps:
  - id: picture
    text: Picture the wake. It starts at rotation and ends at touchdown, sinks several hundred feet a minute and drifts with the wind. It is strongest from an aircraft that is heavy, clean and slow.
  - id: wind
    text: Take most care in a light quartering tailwind.
    why: It holds the upwind vortex on the runway and carries the wake forward into the touchdown zone.
  - id: depart
    text: Departing behind a larger aircraft, lift off before its rotation point and stay above its climb path until you can turn upwind, clear of it. If you cannot stay above or clear, wait.
    why: A trainer cannot outclimb a jet.
  - id: land
    text: Landing behind a larger arrival, stay at or above its path and touch down beyond its touchdown point. Behind a larger departure, touch down well before its rotation point.
  - id: wait
    text: After a larger aircraft's low approach, missed approach or touch-and-go, wait at least 2 minutes.
  - id: shear-signs
    text: Expect shear near thunderstorms, virga, fronts and strong inversions, and downwind of ridges and buildings. Do not take off or land with a storm near the field or a microburst alert.
    why: A sudden gain in airspeed can be the first edge of a microburst, with a downdraft and tailwind to follow.
  - id: gusts
    text: In gusts, add half the gust factor to the final approach speed of {Vapp}. The gust factor is the peak gust less the steady wind.
  - id: escape
    text: If speed or sink rate changes sharply near the ground, apply full power, level the wings and pitch to climb, easing off at any stall warning. Clean up only once climbing away, then hold {Vy}.
  - id: report
    text: Report the shear with its height and the knots gained or lost.
tolerances:
  private:
    - Identify the hazard, and choose a path and timing that avoid it.
  cfi:
    - Identify the hazard, and choose a path and timing that avoid it.
errors:
  - Sinking below a larger aircraft's glidepath.
  - Accepting an immediate takeoff when you would rather wait.
  - Cutting the power for a sudden gain in airspeed on final.
  - Passing close to a hovering helicopter.
acs: [PA.IV.A, PA.IV.B, AI.VII.A]
handbooks:
  - { book: PHAK, section: Vortex Avoidance Procedures, page: 14-28 }
  - { book: PHAK, section: Low-Level Wind Shear, page: 12-11 }
rules: [AIM 7-4-4, AIM 7-4-6, AIM 7-1-22, AIM 7-1-24]
pictures:
  - phak-25-14-45-vortex-generation.jpg
  - phak-25-5-14-avoid-turbulence-from-another-aircraft.jpg
questions:
  - id: strongest
    step: picture
    prompt: When is an airplane's wake strongest?
    answer: Heavy, clean and slow
    wrong:
      - Heavy, flaps down and fast
      - Light, flaps down and slow
  - id: landing
    step: land
    prompt: You are landing behind a jet that has just landed. Where do you touch down?
    answer: Beyond its touchdown point
    wrong:
      - Short of its touchdown point
      - Exactly on its touchdown point
  - id: wait
    step: wait
    prompt: A jet makes a low approach over your runway. How many minutes at least do you wait?
    answer: 2 minutes
    typed: true
  - id: gust
    step: gusts
    prompt: The wind is 10 knots gusting 20. What final approach speed do you fly with full flap?
    answer: "{Vapp+5}"
    typed: true
  - id: escape
    step: escape
    prompt: Once climbing away from wind shear and cleaned up, what speed do you hold?
    answer: "{Vy}"
    typed: true
