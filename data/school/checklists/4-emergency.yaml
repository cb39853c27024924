models: [C152, C172N, C172R, C172S, PA-28-161, PA-28R-201]
checklists:
  - id: rejected-takeoff
    title: Rejected takeoff
    kind: emergency
    sections:
      - title: Stop
        procedure: rejected-takeoff
        items:
          - id: throttle
            step: throttle
            memory: true
            challenge: Throttle
            response: Close
          - id: straight
            step: straight
            memory: true
            challenge: Direction
            response: Straight with rudder
            note: If just airborne with runway ahead, lower the nose and land first.
          - id: brake
            step: brake
            memory: true
            challenge: Brakes
            response: Firm, without skidding
          - id: flaps
            step: flaps
            challenge: Flaps
            response:
              - when: { gear: retractable }
                text: Identify the flap lever, then up
              - text: Up
            note:
              - when: { gear: retractable }
                text: Leave the gear selector alone.
      - title: If you will leave the runway
        use: if-needed
        procedure: rejected-takeoff
        items:
          - id: mixture
            step: overrun
            memory: true
            challenge: Mixture
            response: Cutoff
          - id: fuel
            step: overrun
            memory: true
            challenge:
              - when: { selector: [on-off, both-with-shutoff] }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: both-with-shutoff }
                text: OFF, pulled out
              - text: OFF
          - id: magnetos
            step: overrun
            memory: true
            challenge: Magnetos
            response: Off
          - id: master
            step: overrun
            memory: true
            challenge:
              - when: { panel: glass }
                text: Standby battery and master switch
              - text: Master switch
            response: Off
          - id: steer
            step: overrun
            memory: true
            challenge: Obstacles
            response: Steer between them
      - title: Once under control
        procedure: rejected-takeoff
        items:
          - id: tell
            step: tell
            challenge: Tower or traffic
            response: Tell
            note: For fire or smoke, stop, shut down and get out.
          - id: cause
            step: cause
            challenge: Another attempt
            response: Only with the cause found and the brakes cool

  - id: engine-failure-after-takeoff
    title: Engine failure after takeoff
    kind: emergency
    sections:
      - title: Fly
        procedure: engine-failure-after-takeoff
        items:
          - id: pitch
            step: pitch
            memory: true
            challenge: Nose
            response: Down at once; {Vg}
          - id: runway
            step: runway
            memory: true
            challenge: If enough runway remains
            response:
              - when: { gear: retractable }
                text: Throttle closed, gear down, land on it
              - text: Throttle closed, land on it
          - id: ahead
            step: ahead
            memory: true
            challenge: Otherwise
            response: Land ahead, within about 30° of the nose
            note: Shallow turns only.
      - title: Only if height allows
        use: if-needed
        when: { selector: left-right }
        procedure: engine-failure-after-takeoff
        items:
          - id: tank
            step: restart
            memory: true
            challenge: Fuel selector
            response: Other tank
          - id: pump-on
            step: restart
            memory: true
            challenge: Electric fuel pump
            response: On
          - id: rich
            step: restart
            memory: true
            challenge: Mixture
            response: Rich
          - id: air
            step: restart
            memory: true
            challenge:
              - when: { induction: carburetor }
                text: Carburetor heat
              - text: Alternate air
            response:
              - when: { induction: carburetor }
                text: Full on
              - text: Open
      - title: Once committed
        procedure: engine-failure-after-takeoff
        items:
          - id: throttle
            step: secure
            when: { selector: left-right }
            memory: true
            challenge: Throttle
            response: Close
          - id: mixture
            step: secure
            memory: true
            challenge: Mixture
            response: Cutoff
          - id: fuel
            step: secure
            memory: true
            challenge:
              - when: { selector: [on-off, both-with-shutoff] }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: both-with-shutoff }
                text: OFF, pulled out
              - text: OFF
          - id: pump-off
            step: secure
            when: { selector: left-right }
            memory: true
            challenge: Electric fuel pump
            response: Off
          - id: magnetos
            step: secure
            memory: true
            challenge: Magnetos
            response: Off
          - id: gear
            step: gear
            when: { gear: retractable }
            memory: true
            challenge: Gear
            response: Down with three green for a firm, smooth surface
            note: Leave it retracted for water or soft, rough ground.
          - id: flaps
            step: flaps
            memory: true
            challenge: Flaps
            response: As needed; {flapsFull} once the landing is assured
          - id: final
            step: flaps
            memory: true
            challenge: Airspeed
            response:
              - when: { flapControl: electric }
                text: Upper half of {Vapp}
              - text: "{Vapp}"
          - id: master
            step: master
            memory: true
            challenge:
              - when: { panel: glass }
                text: Standby battery and master switch
              - text: Master switch
            response:
              - when: { flapControl: electric }
                text: Off, once the flaps are set
              - when: { gear: retractable }
                text: Off, once the gear is where you want it
              - text: Off
          - id: door
            step: land
            memory: true
            challenge:
              - when: { doors: one }
                text: Door
              - text: Doors
            response:
              - when: { doors: one }
                text: Unlatch, unless the handbook says otherwise
              - text: Unlatch
          - id: land
            step: land
            memory: true
            challenge: Touchdown
            response: Wings level, as slow as full control allows

  - id: engine-failure-in-flight
    title: Engine failure in flight
    kind: emergency
    sections:
      - title: Glide
        procedure: engine-failure-in-flight-and-restart
        items:
          - id: glide
            step: glide
            memory: true
            challenge: Airspeed
            response: "{Vg}, trimmed"
          - id: clean
            step: glide
            memory: true
            challenge:
              - when: { gear: retractable }
                text: Flaps and gear
              - text: Flaps
            response:
              - when: { gear: retractable }
                text: Retracted
              - text: Up
            note:
              - when: { gear: retractable }
                text: Automatic gear extension, if fitted, may lower the gear unless you override it.
          - id: field
            step: field
            memory: true
            challenge: Landing site
            response: Choose and turn toward it
            note: Expect about {glideRange} in still air. If you are low, skip the restart and go to Forced landing.
      - title: Restart
        procedure: engine-failure-in-flight-and-restart
        items:
          - when: { induction: carburetor, selector: [on-off, both] }
            items:
              - id: air
                step: air
                memory: true
                challenge: Carburetor heat
                response: Full on
              - id: fuel
                step: fuel
                memory: true
                challenge:
                  - when: { selector: on-off }
                    text: Fuel shutoff valve
                  - text: Fuel selector
                response:
                  - when: { selector: on-off }
                    text: ON
                  - text: BOTH
              - id: mixture
                step: mixture
                memory: true
                challenge: Mixture
                response: Rich
              - id: primer
                step: primer
                memory: true
                challenge: Primer
                response: In and locked
          - when: { selector: both-with-shutoff }
            items:
              - id: shutoff
                step: fuel
                memory: true
                challenge: Fuel shutoff valve
                response: ON, pushed fully in
              - id: fuel
                step: fuel
                memory: true
                challenge: Fuel selector
                response: BOTH
              - id: pump
                step: pump
                memory: true
                challenge: Electric fuel pump
                response: On
              - id: mixture
                step: mixture
                memory: true
                challenge: Mixture
                response: Rich, if it has not restarted
          - when: { selector: left-right }
            items:
              - id: fuel
                step: fuel
                memory: true
                challenge: Fuel selector
                response: Other tank, if it holds fuel
              - id: pump
                step: pump
                memory: true
                challenge: Electric fuel pump
                response: On
              - id: mixture
                step: mixture
                memory: true
                challenge: Mixture
                response: Rich
              - id: air
                step: air
                memory: true
                challenge:
                  - when: { induction: carburetor }
                    text: Carburetor heat
                  - text: Alternate air
                response:
                  - when: { induction: carburetor }
                    text: Full on
                  - text: Open
              - id: primer
                step: primer
                when: { induction: carburetor }
                memory: true
                challenge: Primer
                response: In and locked
          - id: magnetos
            step: magnetos
            memory: true
            challenge: Magnetos
            response: BOTH; START if the propeller has stopped
          - id: verify
            step: verify
            challenge: Engine gauges
            response: Read, if height allows
      - title: If power returns
        use: one-of
        procedure: engine-failure-in-flight-and-restart
        items:
          - id: pump-off
            step: restored
            when: { pump: priming }
            challenge: Electric fuel pump
            response: Off; back on if fuel flow drops
          - id: settings
            step: restored
            when: { pump: [none, takeoff-landing] }
            challenge: Fuel and engine settings
            response: Keep those that restored it
          - id: restored
            step: restored
            challenge: Land
            response: At the nearest suitable airport
      - title: If it does not
        use: one-of
        procedure: engine-failure-in-flight-and-restart
        items:
          - id: squawk
            step: declare
            challenge: Transponder
            response: 7700
          - id: declare
            step: declare
            challenge: Mayday
            response: Frequency in use or 121.5
          - id: forced
            step: declare
            challenge: Forced landing checklist
            response: Begin
            note: Stop troubleshooting by 1,000 ft AGL.

  - id: forced-landing
    title: Forced landing
    kind: emergency
    sections:
      - title: Glide
        procedure: forced-landing-without-power
        items:
          - id: glide
            step: glide
            memory: true
            challenge: Airspeed
            response: "{Vg}, trimmed"
          - id: field
            step: field
            memory: true
            challenge: Field
            response: Choose one well within reach
          - id: propeller
            step: propeller
            when: { prop: constant-speed }
            challenge: Propeller control
            response: Full decrease, if you need more distance
          - id: squawk
            step: mayday
            challenge: Transponder
            response: 7700
          - id: mayday
            step: mayday
            challenge: Mayday
            response: Frequency in use or 121.5
            note: Call sign, position, problem and people aboard.
          - id: elt
            step: mayday
            challenge: ELT
            response: On, if it has a panel switch
          - id: cabin
            step: cabin
            challenge: Belts, seat backs and loose items
            response: Tight, upright and stowed
          - id: key
            step: key
            challenge: Abeam the touchdown point
            response: About 1,000 ft AGL
      - title: Once committed
        procedure: forced-landing-without-power
        items:
          - id: throttle
            step: secure
            when: { selector: left-right }
            memory: true
            challenge: Throttle
            response: Close
          - id: mixture
            step: secure
            memory: true
            challenge: Mixture
            response: Cutoff
          - id: fuel
            step: secure
            memory: true
            challenge:
              - when: { selector: [on-off, both-with-shutoff] }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: both-with-shutoff }
                text: OFF, pulled out
              - text: OFF
          - id: pump-off
            step: secure
            when: { selector: left-right }
            memory: true
            challenge: Electric fuel pump
            response: Off
          - id: magnetos
            step: secure
            memory: true
            challenge: Magnetos
            response: Off
          - id: gear
            step: gear
            when: { gear: retractable }
            memory: true
            challenge: Gear
            response: Down with three green for a firm, smooth surface, once the field is assured
            note: Leave it retracted for water or soft, rough ground.
          - id: flaps
            step: flaps
            challenge: Flaps
            response: In stages to {flapsFull}, once the field is assured
          - id: final
            step: flaps
            challenge: Final approach
            response:
              - when: { flapControl: electric }
                text: Upper half of {Vapp}
              - text: "{Vapp}"
          - id: master
            step: master
            memory: true
            challenge:
              - when: { panel: glass }
                text: Standby battery and master switch
              - text: Master switch
            response:
              - when: { flapControl: electric }
                text: Off, once the flaps are set
              - when: { gear: retractable }
                text: Off, once the gear is where you want it
              - text: Off
          - id: doors
            step: doors
            memory: true
            challenge:
              - when: { doors: one }
                text: Door
              - text: Doors
            response:
              - when: { doors: one }
                text: Unlatch top and side, unless the handbook says otherwise
              - text: Unlatch both before touchdown
          - id: touchdown
            step: touchdown
            challenge: Touchdown
            response: Nose high, wings level
          - id: evacuate
            step: touchdown
            challenge: Everyone
            response: Out and upwind

  - id: engine-fire-during-start
    title: Engine fire during start
    kind: emergency
    sections:
      - title: At once
        procedure: engine-fire-during-start
        items:
          - id: crank
            step: crank
            memory: true
            challenge: Starter
            response: Keep cranking
          - when: { selector: left-right }
            items:
              - id: mixture
                step: mixture
                memory: true
                challenge: Mixture
                response: Cutoff
              - id: throttle
                step: throttle
                memory: true
                challenge: Throttle
                response: Open
              - id: pump
                step: fuel
                memory: true
                challenge: Electric fuel pump
                response: Off
              - id: fuel
                step: fuel
                memory: true
                challenge: Fuel selector
                response: OFF
      - title: If the engine starts
        use: one-of
        when: { selector: [on-off, both, both-with-shutoff] }
        procedure: engine-fire-during-start
        items:
          - id: starts
            step: starts
            memory: true
            challenge: Throttle
            response: About {runupRpm} for a minute or two, brakes held
          - id: shut-down
            step: starts
            memory: true
            challenge: Engine
            response: Shut down for inspection
      - title: If it does not start
        use: one-of
        when: { selector: [on-off, both, both-with-shutoff] }
        procedure: engine-fire-during-start
        items:
          - id: throttle
            step: throttle
            memory: true
            challenge: Throttle
            response: Fully open
          - id: mixture
            step: mixture
            memory: true
            challenge: Mixture
            response: Cutoff; keep cranking
          - id: fuel
            step: fuel
            memory: true
            challenge:
              - when: { selector: [on-off, both-with-shutoff] }
                text: Fuel shutoff valve
              - text: Fuel selector
            response:
              - when: { selector: both-with-shutoff }
                text: OFF, pulled out
              - text: OFF
          - id: pump
            step: fuel
            when: { pump: priming }
            memory: true
            challenge: Electric fuel pump
            response: Off
      - title: Once the fire is out, or after a few seconds
        procedure: engine-fire-during-start
        items:
          - id: stop
            step: switches
            memory: true
            challenge: Starter
            response: Release
          - id: magnetos
            step: switches
            memory: true
            challenge: Magnetos
            response: Off
          - id: master
            step: switches
            memory: true
            challenge:
              - when: { panel: glass }
                text: Standby battery and master switch
              - text: Master switch
            response: Off
          - id: evacuate
            step: evacuate
            memory: true
            challenge: Everyone
            response:
              - when: { doors: one }
                text: Out, right seat first; behind the wing and upwind
              - text: Out; behind the wing and upwind
            note: Take the extinguisher if it is at hand.
          - id: call
            step: fight
            challenge: Fire service
            response: Call, if it still burns
          - id: fight
            step: fight
            challenge: Extinguisher
            response: On a small fire, through the cowl openings
            note: Leave the cowling closed.
      - title: Afterward
        procedure: engine-fire-during-start
        items:
          - id: ground
            step: ground
            challenge: Airplane
            response: No start until a mechanic has inspected it

  - id: engine-fire-in-flight
    title: Engine fire in flight
    kind: emergency
    sections:
      - title: At once
        procedure: engine-fire-in-flight
        items:
          - when: { selector: [on-off, both, both-with-shutoff] }
            items:
              - id: mixture
                step: mixture
                memory: true
                challenge: Mixture
                response: Cutoff
              - id: fuel
                step: fuel
                memory: true
                challenge:
                  - when: { selector: [on-off, both-with-shutoff] }
                    text: Fuel shutoff valve
                  - text: Fuel selector
                response:
                  - when: { selector: both-with-shutoff }
                    text: OFF, pulled out
                  - text: OFF
              - id: pump
                step: pump
                when: { pump: priming }
                memory: true
                challenge: Electric fuel pump
                response: Off
              - id: master
                step: master
                memory: true
                challenge: Master switch
                response: Off
                note: The flaps will not move with the master off.
              - id: heat
                step: heat
                memory: true
                challenge: Cabin heat and cabin air
                response: Closed; overhead vents open
          - when: { selector: left-right }
            items:
              - id: fuel
                step: fuel
                memory: true
                challenge: Fuel selector
                response: OFF
              - id: throttle
                step: throttle
                memory: true
                challenge: Throttle
                response: Close
              - id: mixture
                step: mixture
                memory: true
                challenge: Mixture
                response: Cutoff
              - id: pump
                step: pump
                memory: true
                challenge: Electric fuel pump
                response: Off
              - id: heat
                step: heat
                memory: true
                challenge: Heater and defroster
                response: Off
          - id: descend
            step: descend
            memory: true
            challenge: Descent
            response: Fast, toward a field
            note: "If the fire persists, add speed: below {Vno} unless the air is smooth, and always below {Vne}."
      - title: Land
        procedure: engine-fire-in-flight
        items:
          - id: no-restart
            step: no-restart
            challenge: Engine
            response: Do not restart
          - id: mayday
            step: mayday
            challenge: 7700 and Mayday
            response: If a radio is powered and there is time
          - id: glide
            step: land
            challenge: Airspeed, near the field
            response: "{Vg}"
          - id: gear
            step: land
            when: { gear: retractable }
            challenge: Gear
            response: Down for a firm surface, below {VloDown}; three green
          - id: land
            step: land
            challenge: Forced landing checklist
            response: Begin
            note:
              - when: { flapControl: electric }
                text: If the flaps stay up, fly final at the upper end of {VappFlapsUp}.
          - id: evacuate
            step: evacuate
            challenge: Everyone
            response: Out and upwind
          - id: notify
            step: evacuate
            challenge: School and NTSB
            response: Notify at once

  - id: electrical-fire
    title: Electrical fire or cabin smoke
    kind: emergency
    sections:
      - title: At once
        procedure: electrical-fire-cabin-smoke-and-carbon-monoxide
        items:
          - id: master
            step: master
            memory: true
            challenge:
              - when: { panel: glass }
                text: Standby battery and master switch
              - text: Master switch
            response: Off
            note:
              - when: { panel: glass }
                text: Fly by the horizon and the standby instruments. Leave the magnetos on.
              - text: Leave the magnetos on.
          - id: heat
            step: vents
            when: { selector: left-right }
            memory: true
            challenge: Cabin heat
            response: Off
          - id: vents
            step: vents
            memory: true
            challenge:
              - when: { selector: left-right }
                text: Vents
              - text: Vents, cabin air and cabin heat
            response:
              - when: { selector: left-right }
                text: Open to clear smoke; closed while there are flames
              - text: Closed
          - id: extinguish
            step: extinguish
            memory: true
            challenge: Extinguisher
            response: At the base of anything burning
          - id: ventilate
            step: ventilate
            memory: true
            challenge: Cabin
            response: Ventilate once the fire is surely out
          - id: isolate
            step: isolate
            challenge: Avionics and all other electrical switches
            response: Off
          - id: breakers
            step: isolate
            challenge: Tripped circuit breakers
            response: Do not reset
      - title: Only if you need power to land safely
        use: if-needed
        procedure: electrical-fire-cabin-smoke-and-carbon-monoxide
        items:
          - id: master-on
            step: restore
            challenge: Master switch
            response: On
          - id: restore
            step: restore
            challenge: Essential equipment
            response: One item at a time, pausing after each
            note: At any new smell, turn the master off.
      - title: Land
        procedure: electrical-fire-cabin-smoke-and-carbon-monoxide
        items:
          - id: land
            step: land
            challenge: Land
            response: As soon as possible; off airport if a fire still burns
          - id: gear
            step: land
            when: { gear: retractable }
            challenge: Gear, with the master off
            response: Selector down, then emergency lever, below {VgearEmergency}
            note: The gear lights will be dark.
          - id: final
            step: land
            challenge: Final approach
            response:
              - when: { flapControl: electric }
                text: "{VappFlapsUp} with flaps up"
              - text: "{Vapp}"
            note:
              - when: { flapControl: electric }
                text: The flaps will not move with the master off.
              - text: With the master off the flaps work, but the stall warning does not.
          - id: report
            step: report
            challenge: School, and NTSB after a fire
            response: Notify at once

  - id: carbon-monoxide
    title: Carbon monoxide
    kind: emergency
    sections:
      - title: At once
        procedure: electrical-fire-cabin-smoke-and-carbon-monoxide
        items:
          - id: co-heat
            step: co-heat
            memory: true
            challenge: Cabin heat
            response: Off
          - id: vents
            step: co-heat
            memory: true
            challenge: Fresh-air vents
            response: All open
      - title: Then
        procedure: electrical-fire-cabin-smoke-and-carbon-monoxide
        items:
          - id: oxygen
            step: co-help
            challenge: Oxygen
            response: Use, if you have it
          - id: tell
            step: co-help
            challenge: ATC
            response: Tell while you can think clearly
          - id: land
            step: land
            challenge: Land
            response: As soon as possible, and get medical care

  - id: spin-recovery
    title: Spin recovery
    kind: emergency
    sections:
      - title: Stop the rotation
        procedure: spin-awareness
        items:
          - when: { spinRecovery: throttle-first }
            items:
              - id: throttle
                step: throttle
                memory: true
                challenge: Throttle
                response: Close
              - id: ailerons
                step: ailerons
                memory: true
                challenge: Ailerons
                response: Neutral
              - id: rudder
                step: rudder
                memory: true
                challenge: Rudder
                response: Full, opposite to the rotation
              - id: wheel
                step: wheel
                memory: true
                challenge: Control wheel
                response: Briskly forward, to break the stall
          - when: { spinRecovery: ailerons-first }
            items:
              - id: ailerons
                step: ailerons
                memory: true
                challenge: Ailerons
                response: Neutral
              - id: throttle
                step: throttle
                memory: true
                challenge: Throttle
                response: Close
              - id: rudder
                step: rudder
                memory: true
                challenge: Rudder
                response: Full, opposite to the rotation
              - id: wheel
                step: wheel
                memory: true
                challenge: Control wheel
                response: Briskly forward, to break the stall
          - when: { spinRecovery: rudder-first }
            items:
              - id: rudder
                step: rudder
                memory: true
                challenge: Rudder
                response: Full, opposite to the rotation
              - id: wheel
                step: wheel
                memory: true
                challenge: Control wheel
                response: Fully forward
              - id: ailerons
                step: ailerons
                memory: true
                challenge: Ailerons
                response: Neutral
              - id: throttle
                step: throttle
                memory: true
                challenge: Throttle
                response: Close
          - id: hold
            step: neutral
            memory: true
            challenge: These inputs
            response: Hold until rotation stops
      - title: When rotation stops
        procedure: spin-awareness
        items:
          - id: neutral
            step: neutral
            memory: true
            challenge: Rudder
            response: Center
          - id: flaps
            step: dive
            memory: true
            challenge: Flaps
            response: Up as you begin the pull-out, before {Vfe}
          - id: dive
            step: dive
            memory: true
            challenge: Dive
            response: Ease out, before the speed nears {Vne}
          - id: power
            step: after
            challenge: Power
            response: Add once the nose is above the horizon and the speed is falling
          - id: after
            step: after
            challenge: Land
            response: Report the spin, for an inspection

  - id: propeller-overspeed
    title: Propeller overspeed
    kind: emergency
    when: { prop: constant-speed }
    sections:
      - title: At once
        procedure: propeller-overspeed
        items:
          - id: throttle
            step: throttle
            memory: true
            challenge: Throttle
            response: Back until RPM is below the red line
          - id: oil
            step: oil
            memory: true
            challenge: Oil pressure
            response: Check
          - id: prop
            step: prop
            memory: true
            challenge: Propeller control
            response: Full decrease, then set if it responds
          - id: slow
            step: slow
            memory: true
            challenge: Airspeed
            response: Reduce
          - id: power
            step: power
            memory: true
            challenge: Throttle
            response: Only as much as keeps RPM below the red line
      - title: Then
        procedure: propeller-overspeed
        items:
          - id: oil-lost
            step: oil-lost
            challenge: If oil pressure is low or temperature rising
            response: Choose a landing site; be ready to glide at {Vg}
          - id: declare
            step: divert
            challenge: Emergency
            response: Declare
          - id: divert
            step: divert
            challenge: Nearest suitable airport
            response: At about {Vy}
          - id: land
            step: land
            when: { gear: retractable }
            challenge: Gear
            response: Down with the runway assured; three green
            note: Plan to land from the first approach.
          - id: report
            step: report
            challenge: Highest RPM and its duration
            response: Record for the mechanic

  - id: gear-up-landing
    title: Gear-up landing
    kind: emergency
    when: { gear: retractable }
    sections:
      - title: Prepare
        procedure: emergency-gear-extension-and-gear-up-landing
        items:
          - id: extension
            challenge: Emergency gear extension checklist
            response: Tried
          - id: declare
            step: prepare
            challenge: Emergency
            response: Declare
          - id: runway
            step: prepare
            challenge: Runway
            response: Long and paved, with rescue services
          - id: fuel
            step: prepare
            challenge: Spare fuel
            response: Use up
          - id: cabin
            step: prepare
            challenge: Loose items, belts and exit
            response: Stowed, tight and briefed
          - id: approach
            step: approach
            challenge: Final approach, with power
            response: "{Vapp} with full flap, or {VappFlapsUp} with none"
            note: Use the flap setting that the handbook gives.
          - id: door
            step: approach
            challenge: Door
            response: Unlatch if the handbook says to
      - title: With the runway assured
        procedure: emergency-gear-extension-and-gear-up-landing
        items:
          - id: throttle
            step: secure
            challenge: Throttle
            response: Close
          - id: mixture
            step: secure
            challenge: Mixture
            response: Cutoff
          - id: selector
            step: secure
            challenge: Fuel selector
            response: OFF
          - id: magnetos
            step: secure
            challenge: Magnetos
            response: Off
          - id: master
            step: secure
            challenge: Master switch
            response: Off
          - id: touchdown
            step: touchdown
            challenge: Touchdown
            response: Wings level, at the lowest controllable speed
            note: If one leg is unlocked, hold its weight off as long as you can.
          - id: evacuate
            step: touchdown
            challenge: Everyone
            response: Out and upwind
