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
