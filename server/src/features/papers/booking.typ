#import "layout.typ": *

#let (trip, details) = (data.trip, data.details)
#show: sheet.with(
  title: if details.status == "cancelled" { "Cancelled booking" } else { "Booking confirmation" },
  reference: trip.reference,
  subtitle: "Booked " + trip.bookedOn,
)

#parties(("Shipper", data.shipper), ("Transporter", data.provider))
#trip-fields(
  trip,
  ("Pickup date", trip.pickupOn),
  ("Distance", [About #details.distanceKm km]),
  ("Driver", details.driverName),
)
#stops(details)

#section("Agreed terms")
#amounts(
  ("Advance, due when the loading is confirmed", details.account.advanceAmount),
  ("Balance, due when the invoice is approved", details.agreedPrice - details.account.advanceAmount),
  total: ("Freight, before any GST and TDS", details.agreedPrice),
)
#if details.account.haltingRate > 0 [Halting beyond 24 hours at a stop is #rupees(details.account.haltingRate) a day.]
