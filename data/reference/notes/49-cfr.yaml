notes:
  - id: 49 CFR 830.2
    title: Accident or incident
    summary: An accident is a death, a serious injury or substantial damage between boarding for flight and everyone getting off. Damage to landing gear, wheels, tires, flaps, brakes or wingtips and ground damage to a propeller do not count as substantial.
    terms: NTSB definitions, accident versus incident, serious injury, substantial damage, prop strike, gear-up landing, broken bone, hospital stay
    questions: What is the difference between an accident and an incident? Is a prop strike or a gear-up landing an accident? What counts as a serious injury? What is substantial damage?
  - id: 49 CFR 830.5
    title: What to tell the NTSB at once
    summary: The operator notifies the NTSB immediately of an accident, of an overdue aircraft believed to have had one, and of listed serious incidents, such as a flight control failure, an in-flight fire, a midair collision or damage to other property over $25,000.
    terms: NTSB notification, report a crash, reportable incident, midair, in-flight fire, overdue aircraft, crew incapacitation, property damage
    questions: When must I call the NTSB? Which incidents need immediate notification? Do I report an in-flight fire or a flight control failure? Who do I call after a crash?
