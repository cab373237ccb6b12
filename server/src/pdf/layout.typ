// The page and the parts that all documents share.

#let data = json(bytes(sys.inputs.data))

#let ink = rgb("#0B0D10")
#let muted = rgb("#5B6472")
#let border = 0.6pt + rgb("#CFD4DC")
#let tint = rgb("#F0F2F5")

#let caption(body) = text(size: 7.5pt, weight: "bold", fill: muted, tracking: 0.4pt, upper(body))

// A labelled value. `none` prints as a dash.
#let field(label, value) = [#caption(label) \ #if value == none [–] else [#value]]

// A bordered grid of `(label, value)` pairs.
#let fields(columns: 3, ..pairs) = block(
  width: 100%, stroke: border, radius: 4pt, inset: 10pt,
  grid(columns: (1fr,) * columns, column-gutter: 12pt, row-gutter: 12pt, ..pairs.pos().map(pair => field(..pair))),
)

#let section(title) = block(above: 16pt, below: 8pt, sticky: true, text(size: 11pt, weight: "bold", title))

// Use as `#show: sheet.with(title: "Gate pass", reference: data.reference)`.
#let sheet(title: "", reference: "", subtitle: none, body) = {
  set document(title: title + " " + reference, author: "Haulyard")
  set text(font: "Noto Sans", size: 9.5pt, fill: ink)
  set page(paper: "a4", margin: (x: 16mm, top: 16mm, bottom: 20mm), footer: context text(size: 8pt, fill: muted)[
    Made with Haulyard #h(1fr) #reference · Page #counter(page).display("1 of 1", both: true)
  ])
  // A word this long could not otherwise wrap.
  show regex("\S{32,}"): word => word.text.clusters().join(sym.zws)

  grid(
    columns: (1fr, auto), align: (left + bottom, right + bottom),
    text(size: 20pt, weight: "bold", title),
    [#text(size: 12pt, weight: "bold", reference) #if subtitle != none [\ #text(fill: muted, subtitle)]],
  )
  line(length: 100%, stroke: 1.5pt + ink)
  body
}

// Paise as rupees with Indian grouping.
#let rupees(paise) = {
  let (whole, fraction) = (str(calc.quo(paise, 100)), str(100 + calc.rem(paise, 100)).slice(1))
  let digits = whole.clusters().enumerate().map(((index, digit)) => {
    let remaining = whole.len() - index
    if index > 0 and remaining >= 3 and calc.odd(remaining) { "," + digit } else { digit }
  })
  "₹" + digits.join() + "." + fraction
}

// A table of `(label, paise)` lines that ends in `total`.
#let amounts(total: (), ..lines) = table(
  columns: (1fr, auto), align: (left, right), inset: (x: 8pt, y: 5pt), stroke: (_, _) => (bottom: border),
  ..lines.pos().map(((label, paise)) => (label, rupees(paise))).flatten(),
  ..(total.first(), rupees(total.last())).map(content => table.cell(fill: tint, stroke: none, strong(content))),
)

#let format-state(party) = if party.state != none [#party.state (#party.stateCode)] else { party.stateCode }

// Side by side `(label, party)` pairs, where a party is a `TaxParty`.
#let parties(..pairs) = fields(columns: 2, ..pairs.pos().map(((label, party)) => (label, (
  text(size: 11pt, weight: "bold", party.name),
  party.address,
  format-state(party),
  [#if party.taxId.len() == 15 [GSTIN] else [PAN] #party.taxId],
).filter(line => line != none).join(linebreak()))))

// The fields of a `TripFacts`, followed by `extra` pairs.
#let trip-fields(trip, ..extra) = fields(
  ("From", [#trip.origin.name, #trip.origin.state]),
  ("To", [#trip.destination.name, #trip.destination.state]),
  ("Trip", trip.reference),
  ("Vehicle", trip.plates),
  ("Container", (trip.containerNo, [#trip.containerSize ft #trip.containerType.replace("_", " ")]).filter(part => part != none).join(", ")),
  ("Goods", [#trip.cargoType, #trip.weightT t]),
  ..extra,
)

// The pickup and delivery addresses of a `Trip`.
#let stops(trip) = fields(columns: 2, ..(("Pickup", trip.pickup), ("Delivery", trip.delivery)).map(((label, stop)) => (
  label, (stop.address, stop.contactName, stop.contactPhone).filter(line => line != none).join(linebreak()),
)))

#let signatures(..labels) = block(above: 16mm, width: 100%, breakable: false, align(right, grid(
  columns: (70mm,) * labels.pos().len(), column-gutter: 20mm,
  ..labels.pos().map(label => block(width: 100%, stroke: (top: border), inset: (top: 6pt), label)),
)))
