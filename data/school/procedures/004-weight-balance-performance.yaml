title: Weight, balance and runway performance
phase: preflight
placements: { private: 1, commercial: 1 }
keywords:
  [W&B, CG, center of gravity, density altitude, takeoff distance, landing distance, loading]
objective: Prove that the airplane is within its weight and balance limits for the whole flight, and that each runway is long enough with room to spare.
setup:
  - Use this tail's current empty weight and moment, and the charts in its own handbook.
  - Have real weights for people and bags, and the temperature, altimeter setting and wind.
steps:
  - id: weigh
    text: Add the empty weight, occupants, baggage and fuel at 6 lb a gallon. Full usable fuel is {usableFuel}.
  - id: limit
    text: Confirm that takeoff weight is no more than {maxWeight}, and that each baggage area is within its own limit.
  - id: balance
    text: Multiply each weight by its arm, add the moments and divide by the total weight. Plot that center of gravity on the envelope, for takeoff and again for landing. If either point is outside, move or remove load and work it again.
    why: An aft center of gravity reduces stability and can make a stall or spin unrecoverable. A forward one raises the stall speed and makes the flare harder.
  - id: category
    text:
      - when: { spins: utility }
        text: For a lesson with spins, load within the utility category, with the rear seat and baggage area empty.
      - when: { spins: approved }
        text: For a lesson with spins, check the loading against the handbook's limits for them, and carry no baggage.
      - text: Intentional spins are prohibited in this airplane at any loading.
  - id: maneuvering
    text: Find maneuvering speed for today's weight. It is {Va} at maximum weight, falling to {VaLighter}.
    why: A lighter airplane reaches its limit load factor at a lower speed.
  - id: density
    text: Work out pressure altitude and density altitude. Heat, height and humidity lengthen the takeoff and flatten the climb.
  - id: distances
    text: "Read the takeoff and landing distances over a 50 ft obstacle and apply the chart's notes for wind and surface. Check the chart's technique: a short-field takeoff here uses flaps {flapsShort} and {Vobstacle} at 50 ft."
  - id: margin
    text: Add 50% to the book distances and compare them with the runway available. Check that the climb clears the terrain.
    why: The charts assume a sound airplane flown exactly, from a dry, level, paved runway.
tolerances:
  private:
    - Compute weight, balance and performance from the handbook, and correct a loading that is out of limits.
  commercial:
    - Compute weight, balance and performance from the handbook, and correct a loading that is out of limits.
errors:
  - Using the handbook's sample empty weight.
  - Entering a chart with density altitude when it asks for pressure altitude and temperature.
  - Comparing only the ground roll with the runway length.
acs: [PA.I.F, CA.I.F]
handbooks:
  - { book: PHAK, section: Principles of Weight and Balance Computations, page: 10-5 }
  - { book: PHAK, section: Takeoff and Landing Performance, page: 11-12 }
  - { book: PHAK, section: Density Altitude, page: 11-3 }
rules: [14 CFR 91.9(a), 14 CFR 91.103(b)]
questions:
  - id: maximum
    step: limit
    prompt: What is this airplane's maximum takeoff weight?
    answer: "{maxWeight}"
    typed: true
  - id: fuel
    step: weigh
    prompt: For a loading calculation, what do 20 gallons of avgas weigh?
    answer: 120 lb
    typed: true
  - id: aft
    step: balance
    prompt: What is the chief danger of loading behind the aft limit?
    answer: A stall may be unrecoverable
    wrong:
      - The stall speed rises
      - The nose is too heavy
  - id: va
    step: maneuvering
    prompt: Loaded to maximum weight, what is this airplane's maneuvering speed?
    answer: "{Va}"
    wrong:
      - "{Vno}"
      - "{Va-12}"
      - "{Vne}"
  - id: lighter
    step: maneuvering
    certificate: commercial
    prompt: Why is maneuvering speed lower when the airplane is light?
    answer: It reaches limit load at a lower speed
    wrong:
      - It stalls at a smaller angle of attack
      - Its controls lose authority sooner
  - id: chart
    step: distances
    certificate: commercial
    prompt: What speed at 50 ft must you fly to get the short-field takeoff chart's distance?
    answer: "{Vobstacle}"
    typed: true
