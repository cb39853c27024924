# The invented school's grade sheets. They are model-written, and no instructor has checked them.
- id: pre-solo
  certificate: private
  check: Pre-solo check
  maneuvers:
    - preflight-inspection
    - engine-start
    - taxi
    - run-up
    - takeoff-briefing
    - normal-takeoff
    - crosswind-takeoff
    - rejected-takeoff
    - clearing-turns
    - slow-flight
    - power-off-stall
    - power-on-stall
    - spin-awareness
    - steep-turns
    - rectangular-course
    - s-turns
    - turns-around-a-point
    - traffic-pattern
    - normal-landing
    - crosswind-landing
    - forward-slip
    - go-around
    - engine-failure-after-takeoff
    - engine-failure-in-flight-and-restart
    - forced-landing-without-power
    - first-solo-and-solo-limits

- id: solo-cross-country
  certificate: private
  check: Solo cross-country check
  maneuvers:
    - weather-briefing
    - cross-country-planning-and-flight-plan
    - solo-cross-country-dispatch
    - short-field-takeoff
    - soft-field-takeoff
    - cruise-power-leaning-and-fuel-management
    - pilotage-and-dead-reckoning
    - vor-and-gps-navigation-flight-following
    - diversion
    - lost-procedures
    - hood-level-and-turns
    - unusual-attitude-recovery
    - inadvertent-imc
    - forced-landing-without-power
    - radio-failure-under-vfr
    - short-field-landing
    - soft-field-landing

- id: private-end-of-course
  certificate: private
  check: Private end of course
  maneuvers:
    - airworthiness
    - weight-balance-performance
    - preflight-inspection
    - normal-takeoff
    - short-field-takeoff
    - soft-field-takeoff
    - pilotage-and-dead-reckoning
    - diversion
    - steep-turns
    - turns-around-a-point
    - slow-flight
    - power-off-stall
    - power-on-stall
    - spin-awareness
    - hood-level-and-turns
    - hood-climbs-and-descents
    - unusual-attitude-recovery
    - emergency-descent
    - forced-landing-without-power
    - engine-fire-in-flight
    - alternator-failure
    - instrument-system-failure
    - emergency-equipment-elt-and-survival
    - traffic-pattern
    - normal-landing
    - short-field-landing
    - soft-field-landing
    - forward-slip
    - go-around
    - after-landing-shutdown-and-securing

- id: attitude-flying
  certificate: instrument
  check: Attitude flying check
  maneuvers:
    - instrument-flight-deck-check
    - instrument-scan-and-pitch-power-settings
    - constant-rate-climbs-and-descents
    - timed-and-compass-turns
    - intercepting-and-tracking-courses
    - unusual-attitude-recovery
    - instrument-system-failure

- id: approaches
  certificate: instrument
  check: Approaches check
  maneuvers:
    - dme-arc
    - holding
    - approach-briefing-and-setup
    - procedure-turn-and-hold-in-lieu
    - vor-or-localizer-approach
    - rnav-approach-to-an-mda
    - ils-approach
    - rnav-approach-to-lpv-minimums
    - missed-approach
    - circling-approach
    - landing-from-an-instrument-approach
    - partial-panel-approach
    - autopilot-use-and-failure

- id: instrument-end-of-course
  certificate: instrument
  check: Instrument end of course
  maneuvers:
    - ifr-planning-alternates-and-fuel
    - instrument-flight-deck-check
    - ifr-clearance-release-and-void-time
    - ifr-departure-en-route-and-arrival
    - intercepting-and-tracking-courses
    - holding
    - unusual-attitude-recovery
    - approach-briefing-and-setup
    - vor-or-localizer-approach
    - rnav-approach-to-an-mda
    - ils-approach
    - missed-approach
    - circling-approach
    - partial-panel-approach
    - landing-from-an-instrument-approach
    - ifr-lost-communications
    - inadvertent-icing-encounter
    - ifr-postflight-equipment-check

- id: commercial-cross-country
  certificate: commercial
  check: Cross-country check
  maneuvers:
    - weather-briefing
    - weight-balance-performance
    - cross-country-planning-and-flight-plan
    - normal-takeoff
    - cruise-power-leaning-and-fuel-management
    - pilotage-and-dead-reckoning
    - vor-and-gps-navigation-flight-following
    - diversion
    - lost-procedures
    - night-preparation-takeoff-and-landing
    - engine-failure-in-flight-and-restart
    - forced-landing-without-power
    - alternator-failure
    - normal-landing

- id: maneuvers-and-complex
  certificate: commercial
  check: Maneuvers and complex check
  maneuvers:
    - constant-speed-propeller-operation
    - landing-gear-operation-and-checks
    - short-field-takeoff
    - soft-field-takeoff
    - steep-turns
    - steep-spiral
    - chandelle
    - lazy-eight
    - eights-on-pylons
    - slow-flight
    - power-off-stall
    - power-on-stall
    - accelerated-stall
    - emergency-descent
    - emergency-gear-extension-and-gear-up-landing
    - propeller-overspeed
    - short-field-landing
    - soft-field-landing
    - power-off-180-accuracy-landing

- id: commercial-end-of-course
  certificate: commercial
  check: Commercial end of course
  maneuvers:
    - airworthiness
    - weight-balance-performance
    - oxygen-and-pressurization
    - landing-gear-operation-and-checks
    - short-field-takeoff
    - soft-field-takeoff
    - pilotage-and-dead-reckoning
    - diversion
    - steep-turns
    - steep-spiral
    - chandelle
    - lazy-eight
    - eights-on-pylons
    - slow-flight
    - power-off-stall
    - power-on-stall
    - accelerated-stall
    - spin-awareness
    - emergency-descent
    - forced-landing-without-power
    - engine-fire-in-flight
    - emergency-equipment-elt-and-survival
    - short-field-landing
    - soft-field-landing
    - power-off-180-accuracy-landing
    - go-around

- id: right-seat
  certificate: cfi
  check: Right-seat check
  maneuvers:
    - teaching-a-maneuver
    - right-seat-flying
    - normal-takeoff
    - crosswind-takeoff
    - climbs
    - level-turns
    - slow-flight
    - flight-characteristics-demonstration
    - power-off-stall
    - power-on-stall
    - cross-controlled-stall-demonstration
    - elevator-trim-stall-demonstration
    - secondary-stall-demonstration
    - intentional-spins
    - steep-turns
    - turns-around-a-point
    - traffic-pattern
    - normal-landing
    - crosswind-landing
    - go-around
    - bounce-balloon-porpoise

- id: cfi-end-of-course
  certificate: cfi
  check: CFI end of course
  maneuvers:
    - teaching-a-maneuver
    - endorsements-and-records
    - short-field-takeoff
    - soft-field-takeoff
    - steep-turns
    - chandelle
    - lazy-eight
    - steep-spiral
    - eights-on-pylons
    - flight-characteristics-demonstration
    - accelerated-stall
    - cross-controlled-stall-demonstration
    - elevator-trim-stall-demonstration
    - secondary-stall-demonstration
    - unusual-attitude-recovery
    - simulating-emergencies-safely
    - forward-slip
    - short-field-landing
    - soft-field-landing
    - power-off-180-accuracy-landing
    - debrief-and-assessment
