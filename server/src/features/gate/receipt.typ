#import "layout.typ": *

#show: sheet.with(
  title: "Equipment interchange receipt",
  reference: data.reference,
  subtitle: if data.isGateIn { "Gate in" } else { "Gate out" },
)

#fields(columns: 2, ("Yard", data.yard), ("Time", data.time))

#section[Container]
#fields(
  ("Number", strong(data.number)), ("Equipment", data.equipment), ("Shipping line", data.shippingLine),
  ("Customer", data.customer), ("Cargo", data.cargo), ("Bill of lading or booking", data.billOfLading),
)

#section(if data.isGateIn [Delivered by] else [Collected by])
#fields(("Transporter", data.fleet), ("Vehicle", data.plate), ("Driver", data.driver))

#section[Condition]
#fields(columns: 2, ("Seal", data.sealNo), ("Damage", if data.damage == none [None noted] else { data.damage }))
#grid(columns: (1fr,) * 3, gutter: 8pt, ..data.photos.map(name => image(name, width: 100%, height: 45mm, fit: "contain")))

#v(20mm)
#grid(
  columns: (1fr, 1fr), column-gutter: 16mm, inset: (top: 6pt), stroke: (top: border),
  field("For the yard", data.operator), field("Driver", data.driver),
)
