/** Everyday words, each with what the government's texts say instead. Words for one section belong in its study note. */
const SYNONYMS = `
plane: airplane aircraft; airplane: aircraft; jet: turbojet; helicopter: rotorcraft; chopper: helicopter; drone: unmanned uas
license: certificate; licence: certificate; cert: certificate; ticket: certificate; cfi: instructor; cfii: instructor
instructor: cfi; dpe: examiner; ppl: private; cpl: commercial; checkride: practical; exam: test examination
written: knowledge; signoff: endorsement; passenger: person occupant; pax: passenger; people: person passenger
friend: passenger; family: passenger; kid: child; baby: child; infant: child; doctor: physician; teach: instruction training
lesson: training; fly: flight operate; gas: fuel; avgas: fuel; broken: inoperative; broke: inoperative; inop: inoperative
fail: failure; quit: failure; dead: inoperative failure; fix: repair; mechanic: maintenance; check: inspection test
inspection: test check; old: age; expire: duration expiration; valid: duration; good: duration; current: currency recent; currency: current recent
renew: renewal recent; money: compensation; paid: compensation hire; pay: compensation expenses; cost: expenses; job: hire
drink: alcohol; drunk: alcohol; beer: alcohol; medicine: medication drug; meds: medication drug; pill: medication drug
weed: marijuana marihuana; marijuana: marihuana; sick: illness; tired: fatigue; eyesight: vision; glasses: lenses
fast: speed; airspeed: speed; speed: airspeed; height: altitude; high: altitude; low: minimum; lowest: minimum; highest: maximum
max: maximum; min: minimum; mins: minimums; limit: limitation maximum; rule: requirement; allowed: permitted authorized
legal: authorized; mandatory: required; far: distance; city: congested; town: congested; dark: night; storm: thunderstorm
wx: weather; vis: visibility; xc: cross; nav: navigation; comm: communications; comms: communications; radio: communications
talk: communications; call: contact; freq: frequency; squawk: transponder code; strobe: anticollision; crash: accident
paperwork: documents records; papers: documents; tell: notify report; throw: drop; sim: simulator; phone: electronic
untowered: nontowered uncontrolled; nontowered: untowered uncontrolled; uncontrolled: nontowered; map: chart; plate: chart
under: underlying below; airline: carrier; crop: agricultural; colour: color; bravo: b; charlie: c; delta: d; echo: e; golf: g; definition: defined; define: definition; ice: icing
one: 1; two: 2; three: 3; four: 4; five: 5; six: 6; 1st: first; 2nd: second; 3rd: third; ft: feet; hr: hour; hrs: hours; kts: knots`;

const entries = SYNONYMS.trim()
	.split(/[;\n]\s*/)
	.map((entry): [string, string[]] => {
		const [word = "", ...others] = entry.split(/:? /);
		return [word, others];
	});

export const synonyms: ReadonlyMap<string, string[]> = new Map(entries);
