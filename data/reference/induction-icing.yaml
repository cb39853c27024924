# Model-written. Each line branches on equipment, as a procedure's step does.
lines:
  - - when: { induction: carburetor, prop: constant-speed }
      text: The first sign is falling manifold pressure at a steady RPM, perhaps with roughness.
    - when: { induction: carburetor }
      text: The first sign is a gradual loss of RPM, often followed by roughness.
    - when: { prop: constant-speed }
      text: A blocked intake shows as falling manifold pressure at a steady RPM.
    - text: A blocked intake shows as an unexplained loss of RPM.
  - - when: { induction: carburetor, carbHeat: routine }
      text: Apply full carburetor heat before reducing power for a descent or landing, whatever the result above.
    - when: { induction: carburetor, carbHeat: if-icing }
      text: This airplane does not use carburetor heat on every approach. When the air favors ice, apply full heat before closing the throttle.
  - - when: { induction: carburetor }
      text: At the first sign, apply full carburetor heat and leave it on until the engine runs smoothly. It may run worse while the ice melts. Avoid partial heat, which can make icing worse.
    - when: { alternateAir: lever }
      text: There is no carburetor heat. Open the alternate air and leave the icing conditions.
    - when: { alternateAir: automatic }
      text: There is no carburetor heat. The alternate air door opens by itself when the filter is blocked, at some cost in power. Leave the icing conditions.
    - text: There is no carburetor heat. Leave the icing conditions.
  - If power does not come back, run the checklist for a rough engine and land at the nearest suitable airport.
