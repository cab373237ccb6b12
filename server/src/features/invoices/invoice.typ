#import "layout.typ": *

#let (invoice, trip) = (data.invoice, data.trip)
#let is-approved = invoice.number != none
#show: sheet.with(
  title: if is-approved { "Tax invoice" } else { "Pro forma invoice" },
  reference: if is-approved { invoice.number } else { trip.reference },
  subtitle: if is-approved { data.date } else { "Not approved yet. This is not a tax invoice." },
)

#parties(("Supplier", invoice.issuer), ("Recipient", invoice.recipient))
#trip-fields(
  trip,
  ("Lorry receipt", trip.lorryReceiptNo),
  ("E-way bill", trip.ewayBillNo),
  ("Delivered", trip.deliveredOn),
  ("Service code (SAC)", data.serviceCode),
  ("Place of supply", format-state(invoice.recipient)),
  ("Reverse charge", if invoice.gstTreatment == "reverse_charge" { "Yes" } else { "No" }),
)

#let charges = (
  ([Freight, #trip.origin.name to #trip.destination.name], invoice.freight),
  ([Halting, #invoice.haltingDays × #rupees(invoice.haltingRate) a day], invoice.haltingDays * invoice.haltingRate),
  ("Loading", invoice.loadingFee),
  ("Unloading", invoice.unloadingFee),
  ..invoice.expenses.map(expense => (expense.kind, expense.amount)),
).filter(charge => charge.last() > 0)

#let taxes = if invoice.isInterState { (([IGST at #invoice.gstPercent%], invoice.gstAmount),) } else {
  ("CGST", "SGST").map(name => ([#name at #(invoice.gstPercent / 2)%], calc.quo(invoice.gstAmount, 2)))
}

#section("Charges")
#amounts(
  ..charges,
  (strong("Taxable value"), invoice.total),
  ..if invoice.gstTreatment == "forward_charge" { taxes },
  total: ("Invoice value", data.invoiceValue),
)
#field("Amount in words", data.invoiceValueInWords)

#if invoice.gstTreatment == "reverse_charge" {
  section("GST payable by the recipient under reverse charge")
  [The supplier has not collected this tax, and it is not part of the invoice value.]
  amounts(..taxes, total: ("GST under reverse charge", invoice.gstAmount))
} else if invoice.gstTreatment == "none" [
  No GST is charged on this invoice.
]

#if invoice.tdsAmount + invoice.paidAmount > 0 {
  section("Settlement")
  amounts(
    ..(([Less TDS at #invoice.tdsPercent% of the taxable value], invoice.tdsAmount), ("Less paid", invoice.paidAmount))
      .filter(line => line.last() > 0),
    total: (if invoice.balance < 0 { "Refund due" } else { "Balance due" }, calc.abs(invoice.balance)),
  )
}

#signatures([For #invoice.issuer.name])
