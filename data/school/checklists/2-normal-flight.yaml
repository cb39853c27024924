models: [C152, C172N, C172R, C172S, PA-28-161, PA-28R-201]
checklists:
  - id: takeoff-and-climb
    title: Normal takeoff and climb
    kind: normal
    phase: takeoff
    sections:
      - title: Line-up
        procedure: normal-takeoff
        items:
          - id: fuel
            step: configure
            challenge:
              - when: { selector: on-off }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: left-right }
                text: Fuller tank, as at the run-up
              - when: { selector: on-off }
                text: ON
              - text: BOTH
          - id: pump-on
            step: configure
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: On
          - id: mixture
            step: configure
            challenge: Mixture
            response: Rich
            note: At a high density altitude, lean as the handbook directs.
          - id: carb-heat
            step: carb-heat
            when: { induction: carburetor }
            challenge: Carburetor heat
            response: Off
          - id: propeller
            step: propeller
            when: { prop: constant-speed }
            challenge: Propeller control
            response: Full forward
          - id: alternate-air
            step: propeller
            when: { prop: constant-speed }
            challenge: Alternate air
            response: Closed
          - id: flaps
            challenge: Flaps and trim
            response: Up; set for takeoff
          - id: line-up
            step: line-up
            challenge: Runway
            response: Cleared or announced; final clear; heading agrees
      - title: Takeoff
        procedure: normal-takeoff
        items:
          - id: power
            step: power
            challenge: Throttle
            response: Full
          - id: gauges
            step: gauges
            challenge: Power, gauges and airspeed
            response: Set, green and alive
            note: Reject the takeoff unless you have all three.
          - id: rotate
            step: rotate
            challenge: Rotate
            response: "{Vr}"
          - id: first-climb
            step: gear
            when: { gear: retractable }
            challenge: Initial climb
            response: "{VyGearDown}"
          - id: gear
            step: gear
            when: { gear: retractable }
            challenge: Gear
            response: Up, below {VloUp}
            note: With a positive rate and no runway left to land on. Tap the brakes first.
          - id: climb
            step: climb
            challenge: Climb
            response: "{Vy}"
      - title: Above 1,000 ft AGL
        procedure: normal-takeoff
        items:
          - id: climb-power
            step: climb-power
            when: { prop: constant-speed }
            challenge: Power
            response: "{climbPower}"
            note: Throttle first, then propeller.
          - id: pump-off
            step: pump-off
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: Off if leaving the pattern; pressure holds
      - title: En route climb
        procedure: climbs
        items:
          - id: cruise-climb
            step: choose
            challenge: Airspeed
            response: "{VcruiseClimb}"
          - id: monitor
            step: monitor
            challenge: Oil temperature and traffic
            response: Watched

  - id: cruise
    title: Cruise
    kind: normal
    phase: takeoff
    sections:
      - title: Level-off
        procedure: cruise-power-leaning-and-fuel-management
        items:
          - id: power
            step: power
            challenge: Power
            response: "{cruisePower}"
            note:
              - when: { prop: constant-speed }
                text: Throttle first, then propeller.
          - id: trim
            step: power
            challenge: Trim
            response: Set
          - id: pump
            step: pump
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: Off, pressure green
          - id: lean
            step: lean
            challenge: Mixture
            response: Leaned, at 75 percent power or less
      - title: En route
        procedure: cruise-power-leaning-and-fuel-management
        items:
          - id: tanks
            step: tanks
            challenge:
              - when: { selector: on-off }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: left-right }
                text: Switch tanks every 30 minutes
              - when: { selector: on-off }
                text: ON
              - text: BOTH
            note:
              - when: { selector: left-right }
                text: "With a field in reach: electric fuel pump on, switch, pump off after a short wait, and check fuel pressure."
          - id: ice
            step: ice
            when: { induction: carburetor }
            challenge: Carburetor heat
            response: Full on if RPM slowly falls
          - id: log
            step: log
            challenge: Fuel used
            response: Figured at {fuelBurn}; gauges compared
          - id: land
            step: land
            challenge: Fuel reserve
            response: Assured, or land for fuel

  - id: descent-and-landing
    title: Descent and normal landing
    kind: normal
    phase: landing
    sections:
      - title: Descent
        procedure: descents-and-glides
        items:
          - id: weather
            challenge: Weather and altimeter
            response: Received and set
          - id: enrich
            step: mixture
            challenge: Mixture
            response: Enriched as you descend
          - id: descent-fuel
            step: mixture
            challenge:
              - when: { selector: left-right }
                text: Fuel selector
              - text: Fuel quantity
            response:
              - when: { selector: left-right }
                text: Fuller tank, with the electric fuel pump on for the change
              - text: Checked
          - id: descent-heat
            step: heat
            when: { induction: carburetor }
            challenge: Carburetor heat
            response:
              - when: { carbHeat: routine }
                text: Full on before a large power reduction
              - text: Only if you suspect icing
          - id: descent-speed
            step: powered
            challenge: Airspeed
            response: Below {Vno} unless the air is smooth
            note: In turbulence, below maneuvering speed for your weight.
      - title: Downwind
        procedure: traffic-pattern
        items:
          - id: downwind-power
            step: downwind
            challenge: Power
            response: "{downwindPower}"
          - id: downwind
            step: downwind
            challenge: Airspeed
            response: "{Vdownwind}"
      - title: Before landing
        procedure: normal-landing
        items:
          - id: belts
            step: check
            challenge: Belts and harnesses
            response: Fastened
          - id: pump
            step: check
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: On
          - id: fuel
            step: check
            challenge:
              - when: { selector: on-off }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: left-right }
                text: Fuller tank
              - when: { selector: on-off }
                text: ON
              - text: BOTH
          - id: mixture
            step: check
            challenge: Mixture
            response: Rich
          - id: autopilot
            when: { autopilot: fitted }
            challenge: Autopilot
            response: Off
          - id: gear
            step: gear
            when: { gear: retractable }
            challenge: Gear
            response: Down, below {VloDown}; three green
            note: The navigation light switch dims the greens.
          - id: heat
            step: heat
            when: { induction: carburetor }
            challenge: Carburetor heat
            response:
              - when: { carbHeat: routine }
                text: Full on before reducing power
              - text: Off unless you suspect icing
      - title: Abeam, base and final
        procedure: normal-landing
        items:
          - id: abeam-power
            step: abeam
            challenge: Power, abeam
            response: "{abeamPower}"
          - id: abeam-flaps
            step: abeam
            challenge: Flaps, abeam
            response: "{flapsFirst}, below {VfeFirst}"
          - id: abeam
            step: abeam
            challenge: Airspeed, abeam
            response: "{Vabeam}"
          - id: base-flaps
            step: base
            challenge: Flaps, base
            response: "{flapsSecond}, below {Vfe}"
          - id: base
            step: base
            challenge: Airspeed, base
            response: "{Vbase}"
          - id: final-flaps
            step: final
            challenge: Flaps, final
            response: "{flapsFull}"
          - id: final
            step: final
            challenge: Airspeed, final
            response: "{Vapp}, plus half the gust factor"
          - id: propeller
            step: final-check
            when: { prop: constant-speed }
            challenge: Propeller control
            response: Full forward
          - id: final-check
            step: final-check
            when: { gear: retractable }
            challenge: Gear
            response: Down, three green, said aloud
          - id: stable
            step: stable
            challenge: Approach
            response: Stable by 300 ft AGL, or go around

  - id: go-around
    title: Go-around
    kind: normal
    phase: other
    sections:
      - title: At once
        procedure: go-around
        items:
          - id: propeller
            step: power
            when: { prop: constant-speed }
            memory: true
            challenge: Propeller control
            response: Full forward
          - id: power
            step: power
            memory: true
            challenge: Throttle
            response: Full
          - id: carb-heat
            step: power
            when: { induction: carburetor }
            memory: true
            challenge: Carburetor heat
            response: Off
          - id: attitude
            step: attitude
            memory: true
            challenge: Pitch
            response: Stop the descent, nose near the horizon
          - id: flaps
            step: flaps
            memory: true
            challenge: Flaps
            response:
              - when: { flapControl: electric }
                text: Back to {flapsGoAround} at once, if beyond it
              - text: Back one notch to {flapsGoAround}, if fully down
          - id: climb
            step: climb
            memory: true
            challenge: Climb
            response:
              - when: { flapControl: electric }
                text: "{VgoAround}"
              - when: { gear: retractable }
                text: "{VxGearDown}"
              - text: "{Vx}"
          - id: gear
            step: gear
            when: { gear: retractable }
            memory: true
            challenge: Gear
            response: Up with a positive rate, below {VloUp}
      - title: Climbing and clear of obstacles
        procedure: go-around
        items:
          - id: clean
            step: clean
            challenge: Flaps
            response:
              - when: { flapControl: electric }
                text: Up in stages, at {Vx} or more
              - text: Up a notch at a time
          - id: vy
            step: vy
            challenge: Airspeed
            response: "{Vy}"
          - id: call
            step: call
            challenge: Tower or traffic
            response: Told

  - id: after-landing
    title: After landing and shutdown
    kind: normal
    phase: other
    sections:
      - title: Stopped past the hold line
        procedure: after-landing-shutdown-and-securing
        items:
          - id: clear
            step: clear
            challenge: Throttle
            response: "{groundRpm}"
          - id: flaps
            step: clean
            challenge: Flaps
            response: Control identified, then up
          - id: trim
            step: clean
            challenge: Trim
            response: Set for takeoff
          - id: lean
            step: clean
            challenge: Mixture
            response: Leaned for taxi
          - id: pump
            step: systems
            when: { pump: takeoff-landing }
            challenge: Electric fuel pump
            response: Off
          - id: carb-heat
            step: systems
            when: { induction: carburetor }
            challenge: Carburetor heat
            response: Off
          - id: taxi
            step: taxi
            challenge: Ground or traffic
            response: Called
      - title: Shutdown
        procedure: after-landing-shutdown-and-securing
        items:
          - id: elt
            step: electrics
            challenge: ELT
            response: Not heard on 121.5
          - id: electrics
            step: electrics
            challenge: Avionics and lights
            response: Off, except the beacon
          - id: cutoff
            step: cutoff
            challenge: Mixture
            response: Cutoff
          - id: magnetos
            step: cutoff
            challenge: Magnetos
            response: Off once the propeller stops; key out
          - id: master
            step: cutoff
            challenge: Master switch
            response: Off
          - id: standby
            step: cutoff
            when: { panel: glass }
            challenge: Standby battery
            response: Off
          - id: fuel
            step: fuel
            when: { selector: [both, both-with-shutoff] }
            challenge: Fuel selector
            response: LEFT or RIGHT
      - title: Securing
        procedure: after-landing-shutdown-and-securing
        items:
          - id: controls
            step: secure
            challenge:
              - when: { wing: high }
                text: Control lock
              - text: Control wheel
            response:
              - when: { wing: high }
                text: Fitted
              - text: Secured with a seat belt
          - id: secure
            step: secure
            challenge: Pitot cover, tie-downs and chocks
            response: In place
          - id: walk-around
            step: record
            challenge: Walk-around
            response: No damage or leaks
          - id: record
            step: record
            challenge: Times and faults
            response: Recorded
          - id: flight-plan
            step: record
            challenge: Flight plan
            response: Closed
