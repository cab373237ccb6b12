#import "layout.typ": *

#let (trip, pod) = (data.trip, data.details.pods.first())
#let show-upload(url, height) = if url in data.imagePaths {
  image(url, width: 100%, height: height, fit: "contain")
} else [A PDF is attached in Haulyard.]
#show: sheet.with(title: "Proof of delivery", reference: trip.reference, subtitle: data.capturedAt)

#parties(("Shipper", data.shipper), ("Transporter", data.provider))
#trip-fields(trip, ("Seal", data.details.sealNo), ("Lorry receipt", trip.lorryReceiptNo), ("E-way bill", trip.ewayBillNo))
#fields(
  ("Received by", pod.receiverName),
  ("Location", if pod.lat == none or pod.lng == none { "Not recorded" } else [
    #calc.round(pod.lat, digits: 5), #calc.round(pod.lng, digits: 5)
  ]),
  ("Signature", show-upload(pod.signatureUrl, 22mm)),
)
#fields(columns: 1, ("Remarks on damage or shortage", pod.remarks))

#section("Photos")
#grid(columns: (1fr, 1fr), gutter: 10pt, ..(pod.photoUrl, ..pod.extraPhotoUrls).map(url => show-upload(url, 78mm)))
