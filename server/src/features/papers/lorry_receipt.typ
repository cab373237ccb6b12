#import "layout.typ": *

#let (trip, details) = (data.trip, data.details)
#show: sheet.with(
  title: "Lorry receipt",
  reference: if trip.lorryReceiptNo == none { trip.reference } else { trip.lorryReceiptNo },
  subtitle: "Pickup " + trip.pickupOn,
)

#parties(("Transporter", data.provider), ("Booked by", data.shipper))
#stops(details)
#trip-fields(
  trip,
  ("Seal", details.sealNo),
  ("E-way bill", trip.ewayBillNo),
  ("Driver", details.driverName),
  ("Shipping line", details.shippingLine),
  ("Bill of lading or booking", details.shipmentReference),
  ("GST payable by", (reverse_charge: "Recipient (reverse charge)", forward_charge: "Transporter").at(data.gstTreatment, default: none)),
)

Received for carriage, with the contents and weight as the shipper declared them. Freight is billed separately.

#signatures("Consignor", [For #data.provider.name])
