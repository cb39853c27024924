# An invented school. All of its content is model-written, and no instructor has checked it.
name: Piedmont Ridge Flight Academy
sample: true
revision: "1"
revisedOn: 2027-01-06
trackingUrl: https://tracking.example.org/flight/{id}
courses:
  private:
    checks: [Pre-solo check, Solo cross-country check, Private end of course]
  instrument:
    checks: [Attitude flying check, Approaches check, Instrument end of course]
    models: [C172R, C172S]
  commercial:
    checks: [Cross-country check, Maneuvers and complex check, Commercial end of course]
  cfi:
    checks: [Right-seat check, CFI end of course]
