title: Radio failure under VFR
phase: emergency
placements: { private: 1 }
keywords: [nordo, lost comm, 7600, light gun, stuck mic]
objective: Restore the radio if you can, and otherwise land safely without it.
setup:
  - Know the light gun signals, and carry the telephone numbers of dispatch and the tower.
steps:
  - id: check
    text: Keep flying and looking outside. Check volume, frequency, audio panel, headset plugs and breakers, and look for a stuck microphone.
    why: Most radio failures are a knob or a plug.
  - id: other
    text: "Try the other radio, the hand microphone and the last frequency that worked. Check the ammeter: the cause may be electrical."
  - id: squawk
    text: If there is still no contact, squawk 7600, and keep making your calls in the blind.
    why: Your transmitter may work although your receiver does not.
  - id: sfra
    text:
      - when: { base: [KHEF, KJYO] }
        text: Your base is inside the DC SFRA. If you are inside it, leave by the most direct route, or return to your departure airport if that is closer, as the current NOTAM directs. If you are outside, stay outside.
      - text: Do not enter the DC SFRA. If you are inside it, leave by the most direct route, as the current NOTAM directs.
  - id: choose
    text: Stay in VFR conditions and out of Class B and C airspace. Prefer a non-towered airport, and join its pattern at {Vdownwind} with extra care.
  - id: tower
    text: If you must use a towered airport, watch the traffic flow from outside or above Class D, then join the pattern and watch the tower. Land only on a steady green. Flashing green means return for landing, steady red means give way and keep circling, and flashing red means that the airport is unsafe.
  - id: acknowledge
    text: Acknowledge a light by rocking the wings by day, or blinking the landing light at night. After landing, telephone the tower and dispatch.
tolerances:
  private:
    - Recognize the failure, follow the lost-communication procedure and read light signals correctly.
errors:
  - Troubleshooting head-down.
  - Going silent when only the receiver has failed.
  - Heading home through airspace that needs a radio.
acs: [PA.III.A]
handbooks:
  - { book: PHAK, section: Lost Communication Procedures, page: 14-23 }
rules: [14 CFR 91.125, 14 CFR 93.339, AIM 4-2-13, AIM 6-4-2, 14 CFR 91.129(d)]
questions:
  - id: squawk
    step: squawk
    prompt: What transponder code shows a radio failure?
    answer: 7600
    wrong:
      - 7500
      - 7700
      - 1200
  - id: squawk-2
    step: squawk
    prompt: You hear nothing on the radio. Why keep making position calls?
    answer: The transmitter may still work
  - id: tower
    step: tower
    prompt: With no radio, you are on final and the tower shows steady green. What does it mean?
    answer: Cleared to land
    wrong:
      - Return for landing
      - Give way and keep circling
  - id: choose
    step: choose
    prompt: With no radio, at what speed do you join the downwind?
    answer: "{Vdownwind}"
    typed: true
