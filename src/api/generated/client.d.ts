/* eslint-disable */
/* tslint:disable */
// @ts-nocheck
/*
 * ---------------------------------------------------------------
 * ## THIS FILE WAS GENERATED VIA SWAGGER-TYPESCRIPT-API        ##
 * ##                                                           ##
 * ## AUTHOR: acacode                                           ##
 * ## SOURCE: https://github.com/acacode/swagger-typescript-api ##
 * ---------------------------------------------------------------
 */

export type VerifyStatus = "unverified" | "pending" | "verified" | "rejected";
export type VehicleKind = "trailer_20" | "trailer_40" | "multi_axle";
/** Declared in the order in which a trip passes through them. */
export type TripStatus =
  | "assigned"
  | "at_pickup"
  | "loaded"
  | "in_transit"
  | "delivered"
  | "closed"
  | "cancelled";
export type TripEventKind =
  | "status"
  | "loading_confirmed"
  | "reached_destination"
  | "delay"
  | "reassigned"
  | "leg_started"
  | "leg_completed"
  | "gate_in"
  | "gate_out"
  | "reinstated";
export type TransportMode = "road" | "rail" | "sea" | "multimodal";
export type TrackingStatus =
  | "live"
  | "waiting"
  | "signal_lost"
  | "not_tracking";
export type SuggestionReason =
  | "ground"
  | "same_bill_of_lading"
  | "below_leave_later"
  | "rehandle_likely"
  | "keeps_stacks_free";
export type SlotStrategy = "lowest_tier" | "min_rehandles";
export type ShipmentStage =
  | "unknown"
  | "booked"
  | "at_sea"
  | "arrived"
  | "discharged"
  | "gated_out"
  | "returned";
export type ScanType = "plate" | "container" | "face";
/** Why a scan has no result. */
export type ScanIssue =
  | "unreadable"
  | "no_face"
  | "several_faces"
  | "face_unclear"
  | "not_enrolled"
  | "unavailable";
export type Role =
  | "org_owner"
  | "shipper"
  | "fleet_provider"
  | "broker"
  | "yard_operator"
  | "gate_operator"
  | "driver"
  | "admin";
export type ReportKind = "reached_destination" | "delay";
/** Which bookings a range comes from, closest first. */
export type RateBasis = "lane" | "nearby_lanes" | "region" | "distance";
export type PaymentStatus = "created" | "captured" | "failed" | "refunded";
export type PaymentKind = "advance" | "balance" | "refund";
/** `out` for the payer and `in` for the payee. */
export type PaymentDirection = "in" | "out";
export type OrgType =
  | "transport_company"
  | "agent_broker"
  | "fleet_owner"
  | "shipper"
  | "yard_operator";
export type OrderAction = "release" | "acceptance";
export type Movement = "import" | "export" | "domestic";
/** A failed inbound file may still have had messages that were applied. */
export type MessageStatus = "pending" | "done" | "failed";
export type LoadStatus =
  | "open"
  | "matched"
  | "booked"
  | "cancelled"
  | "expired";
export type LinkKind = "dcsa" | "edi";
/** How a block's shipping line suits a container, best first. */
export type LineFit = "same_line" | "no_line" | "other_line";
export type LegStep = "started" | "completed";
export type Language = "en" | "hi";
export type InvoiceStatus =
  | "draft"
  | "submitted"
  | "approved"
  | "paid"
  | "disputed";
export type InvoiceEventKind =
  | "submitted"
  | "disputed"
  | "decided"
  | "approved";
export type InvitationKind = "staff" | "driver";
/** Under reverse charge the GST is printed, and the recipient pays it to the government. */
export type GstTreatment = "reverse_charge" | "forward_charge" | "none";
export type GateDirection = "entry" | "exit";
export type GateDecision = "allow" | "deny";
export type GateCheckOutcome = "passed" | "mismatch" | "not_checked";
export type GateCheckKind =
  | "appointment"
  | "arrival"
  | "plate"
  | "container"
  | "face";
export type FleetPostStatus = "available" | "booked" | "withdrawn";
/** `unavailable` means that the feed is slow, refusing or over its quota. */
export type FeedStatus =
  | "connected"
  | "not_found"
  | "unavailable"
  | "not_connected"
  | "carrier_unknown";
export type Examination = "none" | "pending" | "done";
export type Conveyance = "vessel" | "barge" | "rail" | "truck";
export type ContractStatus = "proposed" | "active" | "declined" | "ended";
export type ContainerType = "dry" | "reefer" | "open_top" | "flat_rack";
export type ContainerEventKind =
  | "gate_in"
  | "placed"
  | "moved"
  | "hold_set"
  | "hold_released"
  | "examination_changed"
  | "gate_out";
export type ClientAuthentication = "form" | "basic" | "assertion";
/** Declared from the least certain to the most. */
export type Classifier = "planned" | "estimated" | "actual";
export type CityKind =
  | "city"
  | "port"
  | "depot"
  | "industrial_area"
  | "foreign_port";
export type CarrierKind = "line" | "nvocc";
export type BidStatus =
  | "active"
  | "withdrawn"
  | "accepted"
  | "rejected"
  | "expired";
export type AppointmentType = "drop" | "pickup";
export type AppointmentStatus =
  | "booked"
  | "arrived"
  | "admitted"
  | "denied"
  | "no_show"
  | "cancelled";
/** Where an urgent alert goes, besides the app. */
export type AlertChannel = "sms" | "email" | "none";
export interface AbuseReport {
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  loadReference?: string | null;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  org: OrgSummary;
  reason: string;
  reporterOrgName?: string | null;
}
export interface AbuseReportInput {
  /** @format uuid */
  loadId?: string | null;
  /**
   * Required without `loadId`.
   * @format uuid
   */
  orgId?: string | null;
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
/** A bank account number of 9 to 18 digits. */
export type AccountNumber = string;
export interface AccountUnlock {
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
  /** How the admin checked who is asking. It goes to the audit log. */
  reason: LongText;
}
export interface AdminReason {
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
export interface AgeBand {
  /**
   * Null for the oldest band.
   * @format int32
   */
  maxDays?: number | null;
  /** @format int32 */
  minDays: number;
  /** @format int64 */
  payableAmount: number;
  /** @format int64 */
  receivableAmount: number;
}
export interface AgeingBand {
  /** @format int64 */
  containerCount: number;
  /** @format int32 */
  maxDays?: number | null;
  /** @format int32 */
  minDays: number;
}
export interface ApiKey {
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  /** @format date-time */
  lastUsedAt?: string | null;
  name: string;
  scopes: string[];
  /** The token's last four characters. */
  tokenSuffix: string;
}
export interface ApiKeyInput {
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
  scopes: ApiScope[];
}
/** `loads`, `trips`, `money`, `fleet`, `yard` or `tracking`, then `:read` or `:write`. Writing includes reading. */
export type ApiScope = string;
export interface Appointment {
  /** @format date-time */
  admittedAt?: string | null;
  appointmentType: AppointmentType;
  /** What a drop brings. */
  container?: ContainerDetails | null;
  /**
   * The yard visit that its gate-in opened or its gate-out closed. It has an interchange receipt once this is set.
   * @format uuid
   */
  containerId?: string | null;
  /** Absent for a pickup of any empty container, until its gate-out. */
  containerNo?: string | null;
  /** @format date-time */
  departedAt?: string | null;
  /** @format uuid */
  driverId?: string | null;
  driverName: string;
  /** @format uuid */
  id: string;
  isFaceEnrolled: boolean;
  /**
   * The fleet. A walk-in has none, and no `vehicleId` or `driverId`.
   * @format uuid
   */
  orgId?: string | null;
  orgName?: string | null;
  plate: string;
  reference: string;
  /** @format date-time */
  slotStart: string;
  status: AppointmentStatus;
  /** @format uuid */
  tripId?: string | null;
  /** @format uuid */
  vehicleId?: string | null;
  yardCity: City;
  /** @format uuid */
  yardId: string;
  yardName: string;
  /** @format uuid */
  yardOrgId: string;
}
export interface AppointmentInput {
  appointmentType: AppointmentType;
  /** For a drop. With `tripId` it defaults to the trip's, if the trip names its shipping line. */
  container?: ContainerDetails | null;
  /** Only a pickup of an empty container may leave it out. */
  containerNo?: ContainerNumber | null;
  /** @format uuid */
  driverId: string;
  /** @format date-time */
  slotStart: string;
  /** @format uuid */
  tripId?: string | null;
  /** @format uuid */
  vehicleId: string;
  /** @format uuid */
  yardId: string;
}
export interface Approval {
  /**
   * The total that the caller was shown. The request is refused if it has changed.
   * @format int64
   */
  expectedTotal?: number | null;
  /**
   * The TDS to withhold on `total`; none by default.
   * @format int32
   */
  tdsPercent?: number | null;
}
export interface Assignment {
  /**
   * The vehicle's own driver, by default.
   * @format uuid
   */
  driverId?: string | null;
  /** @format uuid */
  vehicleId: string;
}
export interface AuditEntry {
  /** Empty if the user has given none. */
  actorName: string;
  actorPhone?: string | null;
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  reason?: string | null;
  /** @format uuid */
  recordId?: string | null;
  /** The method and route, such as `POST /trips/{id}/cancel`. */
  route: string;
  /** The record's name or reference. */
  subject?: string | null;
}
/** A transfer's UTR: 12 to 22 letters and digits. */
export type BankReference = string;
export interface BankReferenceInput {
  /** A transfer's UTR: 12 to 22 letters and digits. */
  bankReference: BankReference;
}
export interface Bid {
  /**
   * Per container.
   * @format int64
   */
  amount: number;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  bidder: OrgSummary;
  /** @format uuid */
  bidderOrgId: string;
  /** @format int32 */
  containerCount: number;
  /** @format date-time */
  createdAt: string;
  driverName?: string | null;
  /** @format uuid */
  id: string;
  /** @format uuid */
  loadId: string;
  status: BidStatus;
  /** @format date-time */
  validUntil: string;
  /** @format uuid */
  vehicleId?: string | null;
  vehicleKind?: VehicleKind | null;
  vehiclePlate?: string | null;
}
export interface BidInput {
  /** Per container. */
  amount: PositivePaise;
  /** For a broker. */
  brokerage?: Brokerage | null;
  /** All that remain, by default. */
  containerCount?: ContainerCount | null;
  /**
   * The `version` of the load that the bidder saw.
   * @format int32
   */
  expectedVersion?: number | null;
  /** @format date-time */
  validUntil: string;
  /**
   * Required when the load's first leg is by road.
   * @format uuid
   */
  vehicleId?: string | null;
}
export interface BidInvitationInput {
  /** @format uuid */
  fleetId: string;
}
export interface BillingProfile {
  address?: string | null;
  city?: City | null;
  /** @format int32 */
  gstPercent: number;
  /** Under reverse charge the GST is printed, and the recipient pays it to the government. */
  gstTreatment: GstTreatment;
  hasGstin: boolean;
  /** A party as an invoice names it. */
  party: TaxParty;
  rates: TaxRates;
}
export interface BillingProfileInput {
  address?: LongText | null;
  cityId?: CityId | null;
  /**
   * Required for forward charge, and ignored otherwise.
   * @format int32
   */
  gstPercent?: number | null;
  /** Under reverse charge the GST is printed, and the recipient pays it to the government. */
  gstTreatment: GstTreatment;
}
export interface Block {
  /** @format int32 */
  bayCount: number;
  /** @format int32 */
  containerSize: number;
  hasReeferPlugs: boolean;
  /** @format uuid */
  id: string;
  /** @format int32 */
  maxTier: number;
  name: string;
  /** @format int32 */
  rowCount: number;
  shippingLine?: string | null;
}
export interface BlockInput {
  /** A row or a bay, or a count of them: 1 to 100. */
  bayCount: GridIndex;
  /** Length in feet: 20, 40 or 45. */
  containerSize: ContainerSize;
  hasReeferPlugs?: boolean;
  /** 1 is the ground and 5 the highest. */
  maxTier: Tier;
  /** 1 to 20 characters, unique in the yard in any letter case. */
  name: BlockName;
  /** A row or a bay, or a count of them: 1 to 100. */
  rowCount: GridIndex;
  shippingLine?: ShortText | null;
}
export interface BlockMap {
  block: Block;
  containers: MapContainer[];
}
/** 1 to 20 characters, unique in the yard in any letter case. */
export type BlockName = string;
export interface BlockUsage {
  /** @format int64 */
  containerCount: number;
  /** @format int32 */
  containerSize: number;
  hasReeferPlugs: boolean;
  /** @format uuid */
  id: string;
  name: string;
  shippingLine?: string | null;
  /** @format int64 */
  slotCount: number;
}
export interface BookNowInput {
  /** For a broker. */
  brokerage?: Brokerage | null;
  /** All that remain, by default. */
  containerCount?: ContainerCount | null;
  /**
   * The price that the caller saw, which a contract may have changed since.
   * @format int64
   */
  expectedPrice?: number | null;
  /**
   * The `version` of the load that the caller saw.
   * @format int32
   */
  expectedVersion: number;
  /**
   * Required when the load's first leg is by road.
   * @format uuid
   */
  vehicleId?: string | null;
}
export interface Booking {
  /** @format uuid */
  id: string;
  trips: TripSummary[];
}
/** Someone for whom a broker books. A client needs no account. */
export interface BrokerClient {
  /**
   * Commission earned and not yet received.
   * @format int64
   */
  dueAmount: number;
  /** @format uuid */
  id: string;
  name: string;
  phone?: string | null;
  /**
   * The client's trucks that are attached to the broker's fleet.
   * @format int64
   */
  vehicleCount: number;
}
export interface BrokerClientInput {
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
  phone?: PhoneNumber | null;
}
/** The client for whom a broker acts, and the commission per container: flat or a percentage, not both. */
export interface Brokerage {
  /** @format uuid */
  clientId: string;
  flatAmount?: Paise | null;
  percent?: CommissionPercent | null;
}
export interface Cancellation {
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
export interface Carrier {
  /** The carrier's SCAC, such as `MAEU`. */
  id: string;
  kind: CarrierKind;
  name: string;
  servesIndia: boolean;
}
/** The id of a carrier from `GET /carriers`. */
export type CarrierId = string;
/** A link as an admin sees it. It never holds a secret. */
export interface CarrierLink {
  carrier?: Carrier | null;
  /** @format int64 */
  failedMessageCount: number;
  /**
   * Failures since the last success.
   * @format int32
   */
  failureCount: number;
  hasClientSecret: boolean;
  hasInboundSecret: boolean;
  headerNames: string[];
  /** @format uuid */
  id: string;
  /** For EDI: where the line posts its messages. */
  inboundUrl?: string | null;
  isEnabled: boolean;
  kind: LinkKind;
  lastFailure?: string | null;
  /** @format date-time */
  lastFailureAt?: string | null;
  /** @format date-time */
  lastSuccessAt?: string | null;
  settings: LinkSettings;
  /** The names of the yards in `settings`, by id. */
  yardNames: Partial<Record<string, string>>;
}
export interface CarrierLinkInput {
  /** Ignored on an update, as is `kind`. */
  carrierId: CarrierId;
  /** The OAuth client secret or PEM private key. Stored encrypted and never returned; omit to keep it. */
  clientSecret?: string | null;
  /** Sent with each request. Stored encrypted and never returned; omit to keep the stored ones. */
  headers?: Partial<Record<string, string>> | null;
  /** True by default. */
  isEnabled?: boolean | null;
  kind: LinkKind;
  settings?: LinkSettings;
}
/** An inbound EDI file, or an outbound CODECO. */
export interface CarrierMessage {
  /** Set for a CODECO, as is `isGateIn`. */
  containerNo?: string | null;
  /** @format date-time */
  createdAt: string;
  /** In technical English, each with its segment's number. At most 50. */
  errors: string[];
  /** @format int32 */
  eventCount: number;
  /** @format uuid */
  id: string;
  isGateIn?: boolean | null;
  /**
   * Null for a CODECO that has no link to go by.
   * @format uuid
   */
  linkId?: string | null;
  /** @format int32 */
  orderCount: number;
  /** A failed inbound file may still have had messages that were applied. */
  status: MessageStatus;
  warnings: string[];
}
export type CatalogueEntry = Carrier & {
  isConnected: boolean;
};
export interface City {
  /** The same as `name`; a load's `origin` and `destination` are read as `{ lat, lng, city }`. */
  city: string;
  /** @format int32 */
  id: number;
  kind: CityKind;
  /** @format double */
  lat: number;
  /** @format double */
  lng: number;
  name: string;
  nameHi?: string | null;
  /** The country, for a foreign port. */
  state: string;
  stateCode: string;
}
/**
 * The id of a place from `GET /cities`.
 * @format int32
 */
export type CityId = number;
/** @format int32 */
export type ClosingHour = number;
export interface CodeRequest {
  language?: Language | null;
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
}
export interface CodeVerification {
  /** One line of 1 to 120 characters, trimmed. */
  code: ShortText;
  deviceName?: ShortText | null;
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
  /** Needed after a `tax_id_required` error: the tax ID of an org that the account works for. */
  taxId?: TaxId | null;
}
export interface Commission {
  /** @format int64 */
  amount: number;
  /** @format uuid */
  clientId: string;
  clientName: string;
  destination: City;
  origin: City;
  /** `booked` until the trip closes, then `due`, then `received`. */
  status: string;
  /** @format uuid */
  tripId: string;
  tripReference: string;
}
/**
 * A percentage of the agreed price, from 0 to 100, kept to two decimals.
 * @format double
 */
export type CommissionPercent = number;
export interface Container {
  billOfLading?: string | null;
  /** @format uuid */
  blockId?: string | null;
  /**
   * The number of containers that stand on it.
   * @format int64
   */
  blockerCount: number;
  cargoType: string;
  customer: string;
  examination: Examination;
  /** @format date-time */
  gateInAt: string;
  /** @format date-time */
  gateOutAt?: string | null;
  holdReason?: string | null;
  /** @format uuid */
  id: string;
  isLaden: boolean;
  number: string;
  /**
   * The start of the next pickup appointment for it.
   * @format date-time
   */
  pickupAt?: string | null;
  shippingLine: string;
  /** @format int32 */
  size: number;
  slot?: YardSlot | null;
  type: ContainerType;
  /** @format uuid */
  yardId: string;
}
/**
 * A number of containers, from 1 to 100.
 * @format int32
 */
export type ContainerCount = number;
export interface ContainerDetails {
  /** The bill of lading or booking number. Containers that share one are expected to leave together. */
  billOfLading?: ShortText | null;
  /** One line of 1 to 120 characters, trimmed. */
  cargoType: ShortText;
  /** One line of 1 to 120 characters, trimmed. */
  customer: ShortText;
  /** True by default. */
  isLaden?: boolean | null;
  /** One line of 1 to 120 characters, trimmed. */
  shippingLine: ShortText;
  /** Length in feet: 20, 40 or 45. */
  size: ContainerSize;
  type: ContainerType;
}
export interface ContainerEvent {
  actorName?: string | null;
  /** @format uuid */
  id: string;
  kind: ContainerEventKind;
  /** A hold's reason, the new examination status, or the plate of the truck at the gate. */
  note?: string | null;
  /** @format date-time */
  occurredAt: string;
  /** Where the container was put. */
  slot?: YardSlot | null;
}
export interface ContainerInput {
  billOfLading?: ShortText | null;
  /** One line of 1 to 120 characters, trimmed. */
  cargoType: ShortText;
  /** One line of 1 to 120 characters, trimmed. */
  customer: ShortText;
  examination?: Examination;
  /** True by default. */
  isLaden?: boolean | null;
  /** An ISO 6346 number with a correct check digit, stored as `CSQU3054383`. */
  number: ContainerNumber;
  /** One line of 1 to 120 characters, trimmed. */
  shippingLine: ShortText;
  /** Length in feet: 20, 40 or 45. */
  size: ContainerSize;
  type: ContainerType;
}
/** An ISO 6346 number with a correct check digit, stored as `CSQU3054383`. */
export type ContainerNumber = string;
/**
 * Length in feet: 20, 40 or 45.
 * @format int32
 */
export type ContainerSize = number;
export interface Contract {
  /** @format int32 */
  containerSize: number;
  destination: City;
  /** @format uuid */
  id: string;
  origin: City;
  /** @format uuid */
  proposerOrgId: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  provider: OrgSummary;
  /** @format uuid */
  providerOrgId: string;
  /** @format int64 */
  ratePerContainer: number;
  /** Such as `C-3001`. */
  reference: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  shipper: OrgSummary;
  /** @format uuid */
  shipperOrgId: string;
  status: ContractStatus;
  /**
   * The trips booked under it and not cancelled.
   * @format int64
   */
  tripCount: number;
  /** @format date */
  validFrom: string;
  /** @format date */
  validTo: string;
}
export interface ContractInput {
  /** Length in feet: 20, 40 or 45. */
  containerSize: ContainerSize;
  /** The id of a place from `GET /cities`. */
  destinationCityId: CityId;
  /** The id of a place from `GET /cities`. */
  originCityId: CityId;
  /** @format uuid */
  providerOrgId: string;
  /** An amount in paise, from 1 paisa to ₹10 crore. */
  ratePerContainer: PositivePaise;
  /**
   * The caller's org is one of the two.
   * @format uuid
   */
  shipperOrgId: string;
  /** @format date */
  validFrom: string;
  /** @format date */
  validTo: string;
}
export interface ContractRate {
  /** @format uuid */
  id: string;
  /** @format int64 */
  ratePerContainer: number;
}
export interface Conversation {
  /** @format date-time */
  lastMessageAt: string;
  /** @format uuid */
  lastMessageId: string;
  /** Null for a photo alone. */
  lastText?: string | null;
  name: string;
  orgName?: string | null;
  phone: string;
  /**
   * The user's messages that no admin has read.
   * @format int64
   */
  unreadCount: number;
  /** @format uuid */
  userId: string;
}
export interface CounterpartyDues {
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  org: OrgSummary;
  /** @format int64 */
  payableAmount: number;
  /** @format int64 */
  receivableAmount: number;
  /** @format int64 */
  tripCount: number;
}
export interface DailyTeu {
  /** @format date */
  date: string;
  /** @format int64 */
  teu: number;
}
export interface DeletionPreview {
  /** Whether the org's profile and offers go with the account. */
  isSoleMember: boolean;
  /** Up to 100 trips that are under way or unpaid. They continue for the other party. */
  openTrips: TripSummary[];
  /** The members among whom a last owner must name a successor; empty if none is needed. */
  successors: Member[];
}
export interface DeletionRequest {
  /**
   * Required of a last owner who has staff.
   * @format uuid
   */
  successorUserId?: string | null;
}
export interface Dispute {
  /** @format date-time */
  disputedAt: string;
  /** @format uuid */
  invoiceId: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  provider: OrgSummary;
  /** The latest reason given. */
  reason: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  shipper: OrgSummary;
  /** @format int64 */
  total: number;
  /** @format uuid */
  tripId: string;
  tripReference: string;
}
export type DisputeDecision = Approval & {
  /** Replaces all the charges. By default they stand. */
  charges?: InvoiceInput | null;
  /** Shown to both parties. */
  note: LongText;
};
export interface DisputeInput {
  /** Up to 6. */
  evidenceUrls?: UploadUrl[];
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
export interface Driver {
  facePhotoUrl?: string | null;
  /** @format uuid */
  id: string;
  /** Whether the driver is assigned to an active trip. */
  isBusy: boolean;
  /** Whether the driver has accepted the invitation. */
  isLinked: boolean;
  licenseNo: string;
  name: string;
  /** @format uuid */
  orgId: string;
  phone: string;
}
export interface DriverInput {
  facePhotoUrl?: UploadUrl | null;
  /** Must be true with `facePhotoUrl`. */
  hasFaceConsent?: boolean;
  /** One line of 1 to 120 characters, trimmed. */
  licenseNo: ShortText;
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
}
export interface DriverUpdate {
  /** One line of 1 to 120 characters, trimmed. */
  licenseNo: ShortText;
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
}
export interface Due {
  /**
   * Positive to receive, negative to pay.
   * @format int64
   */
  amount: number;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  counterparty: OrgSummary;
  destination: City;
  /** @format date-time */
  dueSince: string;
  /**
   * Set once the invoice is approved.
   * @format uuid
   */
  invoiceId?: string | null;
  isOverdue: boolean;
  kind: PaymentKind;
  origin: City;
  /**
   * The part that is being paid and is not yet confirmed.
   * @format int64
   */
  pendingAmount: number;
  /** @format uuid */
  tripId: string;
  tripReference: string;
}
/** An email address of at most 254 characters, in lower case. */
export type EmailAddress = string;
export interface EmailCodeRequest {
  /** An email address of at most 254 characters, in lower case. */
  email: EmailAddress;
}
export interface EmailConfirmation {
  /** One line of 1 to 120 characters, trimmed. */
  code: ShortText;
  /** An email address of at most 254 characters, in lower case. */
  email: EmailAddress;
}
/** A request or response with no fields. */
export type Empty = object;
export interface EnrolledFace {
  photoUrl?: string | null;
}
export interface Equipment {
  /** @format int32 */
  containerSize: number;
  containerType: ContainerType;
  isHighCube: boolean;
}
export interface EtaChange {
  /** @format date-time */
  eta: string;
  /** @format date-time */
  recordedAt: string;
}
/** An e-way bill number: 12 digits. */
export type EwayBillNumber = string;
export interface ExaminationInput {
  examination: Examination;
}
export interface Expense {
  /** An amount in paise, from 1 paisa to ₹10 crore. */
  amount: PositivePaise;
  /** One line of 1 to 120 characters, trimmed. */
  kind: ShortText;
  receiptUrl?: UploadUrl | null;
  /**
   * The trip's expense record that this line bills, if any.
   * @format uuid
   */
  tripExpenseId?: string | null;
}
export interface FaceInput {
  /** The driver's consent. It must be true. */
  hasConsent: boolean;
  /** A URL from `POST /uploads`, relative to the server. */
  photoUrl: UploadUrl;
}
/** A job that has used all its attempts. Its payload is left out, since it may hold a user's message. */
export interface FailedJob {
  /** @format date-time */
  failedAt: string;
  /** @format uuid */
  id: string;
  kind: string;
  lastError?: string | null;
}
export interface FieldError {
  code: string;
  field: string;
}
export interface FileForm {
  /** @format binary */
  file: File;
}
export type FleetMatch = MatchRank & {
  fleet: FleetPost;
  isInvited: boolean;
};
export interface FleetPost {
  /** @format int64 */
  askingRatePerKm?: number | null;
  /** @format date */
  availableFrom: string;
  /** @format double */
  capacityT: number;
  city: City;
  /** @format uuid */
  id: string;
  lanes: Lane[];
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  org: OrgSummary;
  /** @format uuid */
  orgId: string;
  status: FleetPostStatus;
  /** @format uuid */
  vehicleId: string;
  vehicleKind: VehicleKind;
  vehiclePlate: string;
}
export interface FleetPostInput {
  askingRatePerKm?: PositivePaise | null;
  /** @format date */
  availableFrom: string;
  /** The id of a place from `GET /cities`. */
  cityId: CityId;
  /** Up to 10 preferred lanes. */
  lanes?: LaneInput[];
  /** @format uuid */
  vehicleId: string;
}
/**
 * The days, from discharge, for which the line charges nothing: 1 to 90.
 * @format int32
 */
export type FreeDays = number;
export interface GateCheck {
  isTyped: boolean;
  kind: GateCheckKind;
  outcome: GateCheckOutcome;
  /** The plate or container number that was read. */
  reading?: string | null;
}
export interface GateChecks {
  checks: GateCheck[];
  /** @format double */
  faceMatch?: number | null;
  /** For a pickup: the container that would leave, if it is in the yard. */
  pickupContainer?: Container | null;
}
export interface GateEvent {
  /** @format uuid */
  appointmentId: string;
  appointmentType: AppointmentType;
  /** @format date-time */
  at: string;
  checks: GateCheck[];
  /**
   * The yard visit that the appointment opened or closed.
   * @format uuid
   */
  containerId?: string | null;
  /** The appointment's. */
  containerNo?: string | null;
  containerRead?: string | null;
  damageNote?: string | null;
  decision: GateDecision;
  denyReason?: string | null;
  direction: GateDirection;
  /** @format double */
  faceMatch?: number | null;
  /** @format uuid */
  id: string;
  isOverride: boolean;
  /** @format uuid */
  operatorId?: string | null;
  operatorName?: string | null;
  overrideReason?: string | null;
  photoUrls: string[];
  /** The appointment's. */
  plate: string;
  platesRead?: string | null;
  sealNo?: string | null;
  /**
   * From the truck's admission to its departure.
   * @format int32
   */
  turnaroundSeconds?: number | null;
}
export interface GateEventInput {
  /** As typed. It takes the place of a container scan. */
  containerRead?: ContainerNumber | null;
  damageNote?: LongText | null;
  decision: GateDecision;
  denyReason?: LongText | null;
  /** `exit` is for a pickup that leaves with its container. */
  direction?: GateDirection;
  /** Required to allow a truck when a check has not passed. */
  overrideReason?: LongText | null;
  /** Up to 6 photos of the seal and any damage. */
  photoUrls?: UploadUrl[];
  /** As typed. It takes the place of a plate scan. */
  platesRead?: Plate | null;
  scanIds?: string[];
  sealNo?: ShortText | null;
}
export interface GateReadings {
  /** As typed. It takes the place of a container scan. */
  containerRead?: ContainerNumber | null;
  /** `exit` is for a pickup that leaves with its container. */
  direction?: GateDirection;
  /** As typed. It takes the place of a plate scan. */
  platesRead?: Plate | null;
  /** From `POST /gate-scans`. Of each type, the latest counts. */
  scanIds?: string[];
}
export interface GateScan {
  /** For a plate scanned with no `appointmentId`: the appointments that it matches, likeliest first. */
  appointments: Appointment[];
  /** Valid plates or container numbers, best first. */
  candidates: string[];
  /** @format double */
  faceMatch?: number | null;
  /** @format uuid */
  id: string;
  issue?: ScanIssue | null;
}
export interface GateScanInput {
  /**
   * Required for a face, which is compared with the enrolled photo of the appointment's driver.
   * @format uuid
   */
  appointmentId?: string | null;
  /** A URL from `POST /uploads`, relative to the server. */
  photoUrl: UploadUrl;
  scanType: ScanType;
}
export interface GateSlot {
  /** @format int64 */
  freeCount: number;
  /** @format date-time */
  slotStart: string;
}
export interface GateSummary {
  /**
   * This and the figures below cover the last 7 days.
   * @format int64
   */
  admittedCount: number;
  /** @format int64 */
  deniedCount: number;
  /**
   * Appointments still to arrive today.
   * @format int64
   */
  expectedCount: number;
  /** @format int64 */
  insideCount: number;
  /** @format double */
  medianTurnaroundSeconds?: number | null;
  /** @format int64 */
  overrideCount: number;
}
/**
 * A row or a bay, or a count of them: 1 to 100.
 * @format int32
 */
export type GridIndex = number;
/**
 * Days of halting, from 0 to 365.
 * @format int32
 */
export type HaltingDays = number;
export interface HaltingSuggestion {
  /**
   * From reaching the destination until delivery.
   * @format int64
   */
  deliveryWaitMinutes: number;
  /**
   * Each day, or part of one, beyond 24 hours at either stop.
   * @format int32
   */
  haltingDays: number;
  /**
   * From arrival at the pickup until loading.
   * @format int64
   */
  pickupWaitMinutes: number;
}
export interface HoldInput {
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
export interface Home {
  counts: HomeCounts;
  /** The ten most pressing. */
  tasks: HomeTask[];
  wallet: Wallet;
}
export interface HomeCounts {
  /** @format int64 */
  activeTripCount: number;
  /** @format int64 */
  freeVehicleCount: number;
  /** @format int64 */
  listedLoadCount: number;
  /** @format int64 */
  placedBidCount: number;
  /** @format int64 */
  placedBidEndingTodayCount: number;
  /** @format int64 */
  receivedBidCount: number;
  /** @format int64 */
  signalLostCount: number;
  /** @format int64 */
  vehicleCount: number;
}
export interface HomeTask {
  /** @format int64 */
  amount: number;
  destination: City;
  /**
   * `assign_truck`, `confirm_payment`, `review_bids`, `review_contract`, `confirm_loading`,
   * `approve_invoice`, `pay_balance`, `correct_invoice`, `pay_advance` or `send_invoice`.
   */
  kind: string;
  origin: City;
  /** @format uuid */
  recordId: string;
  /** As in a notification. */
  recordType: string;
  reference: string;
}
/** A bank branch code, such as `HDFC0001234`. */
export type Ifsc = string;
export interface ImportProblem {
  /** An error code, as in problem details. */
  code: string;
  /** The heading, as the file has it. */
  column?: string | null;
  /**
   * As a spreadsheet program numbers it.
   * @min 0
   */
  row: number;
  value?: string | null;
}
export interface ImportReport {
  /** @min 0 */
  addedCount: number;
  ignoredColumns: string[];
  /** @min 0 */
  problemCount: number;
  /** The first 50. */
  problems: ImportProblem[];
  /** The first 5 rows to add, with their values as they were understood. */
  samples: any[];
  /**
   * Rows that are already stored.
   * @min 0
   */
  skippedCount: number;
}
export interface InboundSecret {
  secret: string;
}
export interface InsightGroup {
  /** `customer`, `shippingLine`, `cargoType` or `examination`: the container list's filter for `name`. */
  dimension: string;
  /** @format double */
  dwellDays: number;
  name: string;
  /**
   * In the yard now.
   * @format int64
   */
  teu: number;
}
export interface Invitation {
  /** @format date-time */
  expiresAt: string;
  /** @format uuid */
  id: string;
  kind: InvitationKind;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  org: OrgSummary;
  roles: Role[];
}
export interface Invoice {
  /** @format date-time */
  approvedAt?: string | null;
  /**
   * What remains to be paid; negative for a refund due.
   * @format int64
   */
  balance: number;
  expenses: Expense[];
  /** @format int64 */
  freight: number;
  /**
   * IGST if `isInterState`, and otherwise CGST and SGST in equal halves.
   * @format int64
   */
  gstAmount: number;
  /** @format int32 */
  gstPercent: number;
  /** Under reverse charge the GST is printed, and the recipient pays it to the government. */
  gstTreatment: GstTreatment;
  /** @format int32 */
  haltingDays: number;
  /** @format int64 */
  haltingRate: number;
  /** Oldest first. */
  history: InvoiceEvent[];
  /** @format uuid */
  id: string;
  isInterState: boolean;
  /** A party as an invoice names it. */
  issuer: TaxParty;
  /** @format int64 */
  loadingFee: number;
  /**
   * `total`, plus forward-charge GST, less TDS.
   * @format int64
   */
  netAmount: number;
  /** Such as `2627/000001`. Set at approval. */
  number?: string | null;
  /**
   * Captured payments on the trip, the advance included, less refunds.
   * @format int64
   */
  paidAmount: number;
  /** @format date-time */
  paidAt?: string | null;
  /**
   * Payments started and not yet captured or failed.
   * @format int64
   */
  pendingAmount: number;
  /** @format int64 */
  pendingRefundAmount: number;
  /** A party as an invoice names it. */
  recipient: TaxParty;
  status: InvoiceStatus;
  /** @format date-time */
  submittedAt?: string | null;
  /** @format int64 */
  tdsAmount: number;
  /** @format int32 */
  tdsPercent: number;
  /**
   * The sum of the charges, before any tax.
   * @format int64
   */
  total: number;
  /** @format uuid */
  tripId: string;
  /** @format int64 */
  unloadingFee: number;
}
export interface InvoiceEvent {
  /** @format date-time */
  createdAt: string;
  evidenceUrls: string[];
  /** @format uuid */
  id: string;
  kind: InvoiceEventKind;
  note?: string | null;
  /** Null for an admin. */
  orgName?: string | null;
  /** @format int64 */
  total: number;
}
export interface InvoiceInput {
  /** Up to 50. */
  expenses?: Expense[];
  /** The agreed price, by default. */
  freight?: Paise | null;
  /** Days of halting, from 0 to 365. */
  haltingDays?: HaltingDays;
  /** The booked rate, by default. */
  haltingRate?: Paise | null;
  /** An amount in paise, from 0 to ₹10 crore. */
  loadingFee?: Paise;
  /** An amount in paise, from 0 to ₹10 crore. */
  unloadingFee?: Paise;
}
/** A step at a gate, in a yard or on the road. */
export interface LandEvent {
  city: City;
  /** A yard's container event kind, or a trip's status. */
  kind: string;
  /** @format date-time */
  occurredAt: string;
  /** The yard's name, or the trip's reference. */
  place: string;
  /** `yard` or `trip`. */
  source: string;
  /** @format uuid */
  tripId?: string | null;
}
export interface Lane {
  destination: City;
  origin: City;
}
export interface LaneIds {
  /** The id of a place from `GET /cities`. */
  destinationCityId: CityId;
  /** The id of a place from `GET /cities`. */
  originCityId: CityId;
}
/** City ids, or two names such as `Nhava Sheva - Pithampur`. */
export type LaneInput = LaneIds | ShortText;
export interface LaneRate {
  /** Null with fewer than five comparable bookings, or fewer than three orgs on either side. */
  range?: RateRange | null;
}
/** @format double */
export type Latitude = number;
export interface Leg {
  from: City;
  mode: TransportMode;
  /** @format int32 */
  seq: number;
  to: City;
}
export interface LegPlan {
  /** The id of a place from `GET /cities`. */
  fromCityId: CityId;
  mode: TransportMode;
  /** The id of a place from `GET /cities`. */
  toCityId: CityId;
}
export interface LegReferenceInput {
  /** The railway receipt, or the vessel and voyage. */
  reference?: ShortText | null;
}
export interface LegStepInput {
  /** @format date-time */
  occurredAt: string;
  step: LegStep;
}
export interface LineOrder {
  action: OrderAction;
  carrier?: Carrier | null;
  containerNo?: string | null;
  /**
   * The gate moves since the order arrived that name its container or its reference.
   * @format int64
   */
  doneCount: number;
  /** @format date */
  dueDate?: string | null;
  equipment?: Equipment | null;
  /** @format uuid */
  id: string;
  isFull?: boolean | null;
  /** @format int32 */
  quantity: number;
  /** Usually the booking. */
  reference: string;
  sizeType?: string | null;
}
export interface LinkSettings {
  /** @default null */
  oauth?: OAuthSettings | null;
  /** @default {} */
  queryParameters?: Partial<Record<string, string>>;
  /**
   * 6,000 by default.
   * @default null
   */
  requestsPerDay?: RequestLimit | null;
  /**
   * 10 by default.
   * @default null
   */
  requestsPerMinute?: RequestLimit | null;
  /**
   * For EDI: the DCSA code for a status code that this line uses in its own way.
   * @default {}
   */
  statusCodes?: Partial<Record<string, string>>;
  /**
   * For DCSA, the events URL. For EDI, where CODECO is posted, if anywhere.
   * @default null
   */
  url?: string | null;
  /**
   * For EDI: the yards that get this line's orders and report to it.
   * @default []
   */
  yards?: LinkedYard[];
}
export interface LinkTest {
  /** @min 0 */
  eventCount: number;
  /** The cause of a failure, in technical English. */
  failure?: string | null;
  /** Whether the carrier accepted the credentials, even if it does not know the reference. */
  isWorking: boolean;
}
export interface LinkTestInput {
  /** A container number, or a bill of lading number of 6 to 35 letters and digits. */
  reference: TrackingReference;
}
export interface LinkedYard {
  /** What the line calls the yard in `UNB` or `LOC`. */
  code: ShortText;
  /** @format uuid */
  yardId: string;
}
export type Load = LoadSummary & {
  /** @format int32 */
  advancePercent: number;
  /** The viewer's own client and commission, for a broker. */
  brokerage?: Brokerage | null;
  /**
   * The contract under which the load was posted.
   * @format uuid
   */
  contractId?: string | null;
  /** For the poster only. */
  delivery?: Stop | null;
  /** @format date */
  emptyReturnDate?: string | null;
  emptyReturnDepot?: string | null;
  /**
   * Per day.
   * @format int64
   */
  haltingRate: number;
  legs: Leg[];
  movement: Movement;
  /** For the poster only. */
  pickup?: Stop | null;
  route: Point[];
  /** The bill of lading or booking number. For the poster only. */
  shipmentReference?: string | null;
  shippingLine?: string | null;
  /** The viewer's contract that fits the load. It rules out a bid, and sets the price of a Book now. */
  viewerContract?: ContractRate | null;
};
export interface LoadInput {
  /** 70 by default. */
  advancePercent?: Percent | null;
  /** Opens the load to bids. */
  broadcast: boolean;
  /** For a broker. */
  brokerage?: Brokerage | null;
  /** One line of 1 to 120 characters, trimmed. */
  cargoType: ShortText;
  /** Length in feet: 20, 40 or 45. */
  containerSize: ContainerSize;
  containerType: ContainerType;
  /**
   * Books the load under this contract, whose rate replaces `targetPrice`. Only when posting.
   * @format uuid
   */
  contractId?: string | null;
  /** A number of containers, from 1 to 100. */
  count: ContainerCount;
  delivery?: Stop | null;
  /** The id of a place from `GET /cities`. */
  destinationCityId: CityId;
  /** @format date */
  emptyReturnDate?: string | null;
  emptyReturnDepot?: ShortText | null;
  /** Per day; 0 by default. */
  haltingRate?: Paise | null;
  isHighCube?: boolean;
  /** 2 to 6 connected legs for `multimodal`. Other modes default to one leg. */
  legs?: LegPlan[];
  mode: TransportMode;
  /** `domestic` by default. */
  movement?: Movement | null;
  /** The id of a place from `GET /cities`. */
  originCityId: CityId;
  pickup?: Stop | null;
  /** @format date */
  pickupDate: string;
  /** The bill of lading or booking number. */
  shipmentReference?: ShortText | null;
  shippingLine?: ShortText | null;
  /** Per container. */
  targetPrice: PositivePaise;
  /** Per container, the container included. */
  weightT: Tonnes;
}
export type LoadMatch = MatchRank & {
  /** A load as lists show it. */
  load: LoadSummary;
};
/** A load as lists show it. */
export interface LoadSummary {
  /** @format int32 */
  bookedCount: number;
  broadcast: boolean;
  cargoType: string;
  /** @format int32 */
  containerSize: number;
  containerType: ContainerType;
  /** @format int32 */
  count: number;
  destination: City;
  /**
   * Approximate.
   * @format int32
   */
  distanceKm: number;
  /** @format uuid */
  id: string;
  isHighCube: boolean;
  mode: TransportMode;
  origin: City;
  /** @format date */
  pickupDate: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  poster: OrgSummary;
  /** @format uuid */
  posterOrgId: string;
  /** Such as `L-10482`. */
  reference: string;
  status: LoadStatus;
  /**
   * Per container.
   * @format int64
   */
  targetPrice: number;
  /**
   * Rises with each edit.
   * @format int32
   */
  version: number;
  /**
   * Per container, the container included.
   * @format double
   */
  weightT: number;
}
export interface LocationPermission {
  isRefused: boolean;
}
/** 1 to 1,000 characters, trimmed. It may have line breaks. */
export type LongText = string;
/** @format double */
export type Longitude = number;
export interface MapContainer {
  /** @format int32 */
  bay: number;
  examination: Examination;
  /** @format date-time */
  gateInAt: string;
  /** @format uuid */
  id: string;
  isHeld: boolean;
  number: string;
  /** @format int32 */
  row: number;
  shippingLine: string;
  /** @format int32 */
  tier: number;
  type: ContainerType;
}
/** A score from 0 to 1, and its reasons. */
export interface MatchRank {
  /**
   * The fleet's active bid, else its asking rate for the distance, else the target price.
   * @format int64
   */
  amount: number;
  /**
   * From the trailer to the pickup.
   * @format int32
   */
  distanceKm: number;
  hasBid: boolean;
  /**
   * The matched fleet post or load.
   * @format uuid
   */
  id: string;
  isPreferredLane: boolean;
  /**
   * The target price over `amount`, at most 1.
   * @format double
   */
  priceFit: number;
  /** @format double */
  proximity: number;
  /**
   * The matched org's stars; 3 if it has no reviews.
   * @format double
   */
  rating: number;
  /** @format double */
  score: number;
}
export interface Member {
  /** @format uuid */
  id: string;
  name: string;
  phone: string;
  roles: Role[];
}
export interface MemberRoles {
  /** One or more of the org type's roles, and optionally `org_owner`. */
  roles: Role[];
}
export interface MonthlyCashFlow {
  /**
   * The first day of the month.
   * @format date
   */
  month: string;
  /** @format int64 */
  paidAmount: number;
  /** @format int64 */
  receivedAmount: number;
}
export interface NewApiKey {
  /** @format uuid */
  id: string;
  /** The bearer token. Only its hash is stored, so it cannot be shown again. */
  token: string;
}
export interface NewWebhook {
  /** @format uuid */
  id: string;
  /** The Standard Webhooks signing secret, shown only here. */
  secret: string;
}
export interface Notification {
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  /** Names the message, such as `bid_received`. */
  kind: string;
  /** The values that the message shows. */
  params: object;
  /** @format date-time */
  readAt?: string | null;
  recordId: string;
  /** What the alert opens, such as `load` or `trip`. */
  recordType: string;
}
/** OAuth 2 client credentials. */
export interface OAuthSettings {
  authentication: ClientAuthentication;
  /** The `x5t` of an assertion: the certificate's SHA-1 thumbprint in base64url. */
  certificateThumbprint?: ShortText | null;
  /** One line of 1 to 120 characters, trimmed. */
  clientId: ShortText;
  scope?: ShortText | null;
  tokenUrl: string;
}
/** @format int32 */
export type OpeningHour = number;
/** An org as its own members see it. */
export interface Org {
  docUrls: string[];
  /** @format uuid */
  id: string;
  name: string;
  /**
   * Rises with each change to the name, tax ID or documents.
   * @format int32
   */
  profileVersion: number;
  /** @format double */
  ratingAvg: number;
  /** @format int32 */
  ratingCount: number;
  rejectionReason?: string | null;
  /** Set while the org is suspended. */
  suspensionReason?: string | null;
  taxId: string;
  type: OrgType;
  verifyStatus: VerifyStatus;
}
export interface OrgApproval {
  /**
   * The `profileVersion` that the admin saw.
   * @format int32
   */
  expectedVersion: number;
}
/** An org as an admin sees it. */
export type OrgFile = Org & {
  /** @format date-time */
  createdAt: string;
  /** Up to ten other orgs with the same PAN, alone or inside a GSTIN. */
  duplicates: OrgSummary[];
  ownerPhone?: string | null;
};
export interface OrgInput {
  /** Up to 5 uploads. With none, the org is `unverified` instead of `pending`. */
  docUrls?: UploadUrl[];
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
  /** A GSTIN with a correct check character, or a PAN. Stored in upper case. */
  taxId: TaxId;
  type: OrgType;
  /** The caller's own name. */
  userName?: ShortText | null;
}
export interface OrgRejection {
  /**
   * The `profileVersion` that the admin saw.
   * @format int32
   */
  expectedVersion: number;
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
/** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
export interface OrgSummary {
  /** @format uuid */
  id: string;
  name: string;
  /** @format double */
  ratingAvg: number;
  /** @format int32 */
  ratingCount: number;
  type: OrgType;
  verifyStatus: VerifyStatus;
}
export interface OrgUpdate {
  docUrls: UploadUrl[];
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
  /** A GSTIN with a correct check character, or a PAN. Stored in upper case. */
  taxId: TaxId;
}
export interface PageAbuseReport {
  items: {
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    loadReference?: string | null;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    org: OrgSummary;
    reason: string;
    reporterOrgName?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageApiKey {
  items: {
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    /** @format date-time */
    lastUsedAt?: string | null;
    name: string;
    scopes: string[];
    /** The token's last four characters. */
    tokenSuffix: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageAppointment {
  items: {
    /** @format date-time */
    admittedAt?: string | null;
    appointmentType: AppointmentType;
    /** What a drop brings. */
    container?: ContainerDetails | null;
    /**
     * The yard visit that its gate-in opened or its gate-out closed. It has an interchange receipt once this is set.
     * @format uuid
     */
    containerId?: string | null;
    /** Absent for a pickup of any empty container, until its gate-out. */
    containerNo?: string | null;
    /** @format date-time */
    departedAt?: string | null;
    /** @format uuid */
    driverId?: string | null;
    driverName: string;
    /** @format uuid */
    id: string;
    isFaceEnrolled: boolean;
    /**
     * The fleet. A walk-in has none, and no `vehicleId` or `driverId`.
     * @format uuid
     */
    orgId?: string | null;
    orgName?: string | null;
    plate: string;
    reference: string;
    /** @format date-time */
    slotStart: string;
    status: AppointmentStatus;
    /** @format uuid */
    tripId?: string | null;
    /** @format uuid */
    vehicleId?: string | null;
    yardCity: City;
    /** @format uuid */
    yardId: string;
    yardName: string;
    /** @format uuid */
    yardOrgId: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageAuditEntry {
  items: {
    /** Empty if the user has given none. */
    actorName: string;
    actorPhone?: string | null;
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    reason?: string | null;
    /** @format uuid */
    recordId?: string | null;
    /** The method and route, such as `POST /trips/{id}/cancel`. */
    route: string;
    /** The record's name or reference. */
    subject?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageBid {
  items: {
    /**
     * Per container.
     * @format int64
     */
    amount: number;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    bidder: OrgSummary;
    /** @format uuid */
    bidderOrgId: string;
    /** @format int32 */
    containerCount: number;
    /** @format date-time */
    createdAt: string;
    driverName?: string | null;
    /** @format uuid */
    id: string;
    /** @format uuid */
    loadId: string;
    status: BidStatus;
    /** @format date-time */
    validUntil: string;
    /** @format uuid */
    vehicleId?: string | null;
    vehicleKind?: VehicleKind | null;
    vehiclePlate?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageBrokerClient {
  items: {
    /**
     * Commission earned and not yet received.
     * @format int64
     */
    dueAmount: number;
    /** @format uuid */
    id: string;
    name: string;
    phone?: string | null;
    /**
     * The client's trucks that are attached to the broker's fleet.
     * @format int64
     */
    vehicleCount: number;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageCarrierLink {
  items: {
    carrier?: Carrier | null;
    /** @format int64 */
    failedMessageCount: number;
    /**
     * Failures since the last success.
     * @format int32
     */
    failureCount: number;
    hasClientSecret: boolean;
    hasInboundSecret: boolean;
    headerNames: string[];
    /** @format uuid */
    id: string;
    /** For EDI: where the line posts its messages. */
    inboundUrl?: string | null;
    isEnabled: boolean;
    kind: LinkKind;
    lastFailure?: string | null;
    /** @format date-time */
    lastFailureAt?: string | null;
    /** @format date-time */
    lastSuccessAt?: string | null;
    settings: LinkSettings;
    /** The names of the yards in `settings`, by id. */
    yardNames: Partial<Record<string, string>>;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageCarrierMessage {
  items: {
    /** Set for a CODECO, as is `isGateIn`. */
    containerNo?: string | null;
    /** @format date-time */
    createdAt: string;
    /** In technical English, each with its segment's number. At most 50. */
    errors: string[];
    /** @format int32 */
    eventCount: number;
    /** @format uuid */
    id: string;
    isGateIn?: boolean | null;
    /**
     * Null for a CODECO that has no link to go by.
     * @format uuid
     */
    linkId?: string | null;
    /** @format int32 */
    orderCount: number;
    /** A failed inbound file may still have had messages that were applied. */
    status: MessageStatus;
    warnings: string[];
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageCatalogueEntry {
  items: (Carrier & {
    isConnected: boolean;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageCity {
  items: {
    /** The same as `name`; a load's `origin` and `destination` are read as `{ lat, lng, city }`. */
    city: string;
    /** @format int32 */
    id: number;
    kind: CityKind;
    /** @format double */
    lat: number;
    /** @format double */
    lng: number;
    name: string;
    nameHi?: string | null;
    /** The country, for a foreign port. */
    state: string;
    stateCode: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageCommission {
  items: {
    /** @format int64 */
    amount: number;
    /** @format uuid */
    clientId: string;
    clientName: string;
    destination: City;
    origin: City;
    /** `booked` until the trip closes, then `due`, then `received`. */
    status: string;
    /** @format uuid */
    tripId: string;
    tripReference: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageContainer {
  items: {
    billOfLading?: string | null;
    /** @format uuid */
    blockId?: string | null;
    /**
     * The number of containers that stand on it.
     * @format int64
     */
    blockerCount: number;
    cargoType: string;
    customer: string;
    examination: Examination;
    /** @format date-time */
    gateInAt: string;
    /** @format date-time */
    gateOutAt?: string | null;
    holdReason?: string | null;
    /** @format uuid */
    id: string;
    isLaden: boolean;
    number: string;
    /**
     * The start of the next pickup appointment for it.
     * @format date-time
     */
    pickupAt?: string | null;
    shippingLine: string;
    /** @format int32 */
    size: number;
    slot?: YardSlot | null;
    type: ContainerType;
    /** @format uuid */
    yardId: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageContainerEvent {
  items: {
    actorName?: string | null;
    /** @format uuid */
    id: string;
    kind: ContainerEventKind;
    /** A hold's reason, the new examination status, or the plate of the truck at the gate. */
    note?: string | null;
    /** @format date-time */
    occurredAt: string;
    /** Where the container was put. */
    slot?: YardSlot | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageContract {
  items: {
    /** @format int32 */
    containerSize: number;
    destination: City;
    /** @format uuid */
    id: string;
    origin: City;
    /** @format uuid */
    proposerOrgId: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    provider: OrgSummary;
    /** @format uuid */
    providerOrgId: string;
    /** @format int64 */
    ratePerContainer: number;
    /** Such as `C-3001`. */
    reference: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    shipper: OrgSummary;
    /** @format uuid */
    shipperOrgId: string;
    status: ContractStatus;
    /**
     * The trips booked under it and not cancelled.
     * @format int64
     */
    tripCount: number;
    /** @format date */
    validFrom: string;
    /** @format date */
    validTo: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageConversation {
  items: {
    /** @format date-time */
    lastMessageAt: string;
    /** @format uuid */
    lastMessageId: string;
    /** Null for a photo alone. */
    lastText?: string | null;
    name: string;
    orgName?: string | null;
    phone: string;
    /**
     * The user's messages that no admin has read.
     * @format int64
     */
    unreadCount: number;
    /** @format uuid */
    userId: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageDispute {
  items: {
    /** @format date-time */
    disputedAt: string;
    /** @format uuid */
    invoiceId: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    provider: OrgSummary;
    /** The latest reason given. */
    reason: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    shipper: OrgSummary;
    /** @format int64 */
    total: number;
    /** @format uuid */
    tripId: string;
    tripReference: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageDriver {
  items: {
    facePhotoUrl?: string | null;
    /** @format uuid */
    id: string;
    /** Whether the driver is assigned to an active trip. */
    isBusy: boolean;
    /** Whether the driver has accepted the invitation. */
    isLinked: boolean;
    licenseNo: string;
    name: string;
    /** @format uuid */
    orgId: string;
    phone: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageDue {
  items: {
    /**
     * Positive to receive, negative to pay.
     * @format int64
     */
    amount: number;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    counterparty: OrgSummary;
    destination: City;
    /** @format date-time */
    dueSince: string;
    /**
     * Set once the invoice is approved.
     * @format uuid
     */
    invoiceId?: string | null;
    isOverdue: boolean;
    kind: PaymentKind;
    origin: City;
    /**
     * The part that is being paid and is not yet confirmed.
     * @format int64
     */
    pendingAmount: number;
    /** @format uuid */
    tripId: string;
    tripReference: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageFailedJob {
  items: {
    /** @format date-time */
    failedAt: string;
    /** @format uuid */
    id: string;
    kind: string;
    lastError?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageFleetMatch {
  items: (MatchRank & {
    fleet: FleetPost;
    isInvited: boolean;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageFleetPost {
  items: {
    /** @format int64 */
    askingRatePerKm?: number | null;
    /** @format date */
    availableFrom: string;
    /** @format double */
    capacityT: number;
    city: City;
    /** @format uuid */
    id: string;
    lanes: Lane[];
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    org: OrgSummary;
    /** @format uuid */
    orgId: string;
    status: FleetPostStatus;
    /** @format uuid */
    vehicleId: string;
    vehicleKind: VehicleKind;
    vehiclePlate: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageGateEvent {
  items: {
    /** @format uuid */
    appointmentId: string;
    appointmentType: AppointmentType;
    /** @format date-time */
    at: string;
    checks: GateCheck[];
    /**
     * The yard visit that the appointment opened or closed.
     * @format uuid
     */
    containerId?: string | null;
    /** The appointment's. */
    containerNo?: string | null;
    containerRead?: string | null;
    damageNote?: string | null;
    decision: GateDecision;
    denyReason?: string | null;
    direction: GateDirection;
    /** @format double */
    faceMatch?: number | null;
    /** @format uuid */
    id: string;
    isOverride: boolean;
    /** @format uuid */
    operatorId?: string | null;
    operatorName?: string | null;
    overrideReason?: string | null;
    photoUrls: string[];
    /** The appointment's. */
    plate: string;
    platesRead?: string | null;
    sealNo?: string | null;
    /**
     * From the truck's admission to its departure.
     * @format int32
     */
    turnaroundSeconds?: number | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageGateSlot {
  items: {
    /** @format int64 */
    freeCount: number;
    /** @format date-time */
    slotStart: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageInvitation {
  items: {
    /** @format date-time */
    expiresAt: string;
    /** @format uuid */
    id: string;
    kind: InvitationKind;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    org: OrgSummary;
    roles: Role[];
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageLineOrder {
  items: {
    action: OrderAction;
    carrier?: Carrier | null;
    containerNo?: string | null;
    /**
     * The gate moves since the order arrived that name its container or its reference.
     * @format int64
     */
    doneCount: number;
    /** @format date */
    dueDate?: string | null;
    equipment?: Equipment | null;
    /** @format uuid */
    id: string;
    isFull?: boolean | null;
    /** @format int32 */
    quantity: number;
    /** Usually the booking. */
    reference: string;
    sizeType?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageLoadMatch {
  items: (MatchRank & {
    /** A load as lists show it. */
    load: LoadSummary;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageLoadSummary {
  items: {
    /** @format int32 */
    bookedCount: number;
    broadcast: boolean;
    cargoType: string;
    /** @format int32 */
    containerSize: number;
    containerType: ContainerType;
    /** @format int32 */
    count: number;
    destination: City;
    /**
     * Approximate.
     * @format int32
     */
    distanceKm: number;
    /** @format uuid */
    id: string;
    isHighCube: boolean;
    mode: TransportMode;
    origin: City;
    /** @format date */
    pickupDate: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    poster: OrgSummary;
    /** @format uuid */
    posterOrgId: string;
    /** Such as `L-10482`. */
    reference: string;
    status: LoadStatus;
    /**
     * Per container.
     * @format int64
     */
    targetPrice: number;
    /**
     * Rises with each edit.
     * @format int32
     */
    version: number;
    /**
     * Per container, the container included.
     * @format double
     */
    weightT: number;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageNotification {
  items: {
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    /** Names the message, such as `bid_received`. */
    kind: string;
    /** The values that the message shows. */
    params: object;
    /** @format date-time */
    readAt?: string | null;
    recordId: string;
    /** What the alert opens, such as `load` or `trip`. */
    recordType: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageOrgFile {
  items: (Org & {
    /** @format date-time */
    createdAt: string;
    /** Up to ten other orgs with the same PAN, alone or inside a GSTIN. */
    duplicates: OrgSummary[];
    ownerPhone?: string | null;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageOrgSummary {
  items: {
    /** @format uuid */
    id: string;
    name: string;
    /** @format double */
    ratingAvg: number;
    /** @format int32 */
    ratingCount: number;
    type: OrgType;
    verifyStatus: VerifyStatus;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PagePayment {
  items: {
    /** @format int64 */
    amount: number;
    bankReference?: string | null;
    /** @format date-time */
    createdAt: string;
    /** `out` for the payer and `in` for the payee. */
    direction: PaymentDirection;
    failureCode?: string | null;
    /** @format uuid */
    id: string;
    /** Set when the payer must make the transfer. */
    instructions?: TransferInstructions | null;
    /** @format uuid */
    invoiceId?: string | null;
    kind: PaymentKind;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    payee: OrgSummary;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    payer: OrgSummary;
    providerRef?: string | null;
    /** @format date-time */
    settledAt?: string | null;
    status: PaymentStatus;
    /** @format int64 */
    transferAmount: number;
    /**
     * The same on all the payments that one transfer of money covers.
     * @format uuid
     */
    transferId: string;
    /** The trips that the transfer pays for, this one included. */
    transferTripReferences: string[];
    /** @format uuid */
    tripId: string;
    tripReference: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PagePlacedBid {
  items: (Bid & {
    /** A load as lists show it. */
    load: LoadSummary;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PagePostedLoad {
  items: (LoadSummary & {
    /** @format int64 */
    activeBidCount: number;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageRetrievalMove {
  items: {
    container: Container;
    /** Absent when the yard has no room for it. */
    to?: SlotSuggestion | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageReturnLoad {
  items: {
    /**
     * From the trip's destination to the load's pickup.
     * @format int32
     */
    approachKm: number;
    /** A load as lists show it. */
    load: LoadSummary;
    /**
     * Against driving back empty.
     * @format int32
     */
    savedKm: number;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageReuseOption {
  items: {
    /** Where the import is emptied, or the export is stuffed. */
    city: City;
    /**
     * The export's pickup date.
     * @format date
     */
    handoverDate: string;
    /** @format uuid */
    loadId: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    org: OrgSummary;
    reference: string;
    /** @format int32 */
    savedKm: number;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageReview {
  items: {
    /** Null once the author's profile is hidden. */
    author?: OrgSummary | null;
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    /** @format int32 */
    stars: number;
    text?: string | null;
    /** @format uuid */
    toOrgId: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageSavedLane {
  items: {
    /** Null for anywhere. */
    destination?: City | null;
    /** @format uuid */
    id: string;
    origin: City;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageShipmentSummary {
  items: {
    carrier?: Carrier | null;
    containerNo: string;
    dischargeCity?: City | null;
    dischargePort?: string | null;
    equipment?: Equipment | null;
    /**
     * The vessel's arrival at the port of discharge. Where the port's time zone is unknown, its local time as UTC.
     * @format date-time
     */
    eta?: string | null;
    /**
     * The first ETA that the line gave.
     * @format date-time
     */
    firstEta?: string | null;
    /** @format int32 */
    freeDays?: number | null;
    /**
     * The caller's subscription, if any.
     * @format uuid
     */
    id?: string | null;
    /** The code of the latest actual event. */
    lastEvent?: string | null;
    /** @format date */
    lastFreeDay?: string | null;
    stage: ShipmentStage;
    /**
     * When the line last answered or sent a message about it.
     * @format date-time
     */
    updatedAt?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageSignedInDevice {
  items: {
    deviceName?: string | null;
    /**
     * The session's id.
     * @format uuid
     */
    id: string;
    isCurrent: boolean;
    /** @format date-time */
    lastUsedAt: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageSlotSuggestion {
  items: (YardSlot & {
    /** @format uuid */
    blockId: string;
    /** A laden reefer, for which no block with plugs has room. */
    lacksReeferPlug: boolean;
    /** How a block's shipping line suits a container, best first. */
    lineFit: LineFit;
    reason: SuggestionReason;
    /**
     * The probability that the container is still there when one below it leaves.
     * @format double
     */
    rehandleRisk: number;
    strategy: SlotStrategy;
  })[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageSupportMessage {
  items: {
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    isFromSupport: boolean;
    photoUrl?: string | null;
    /** @format date-time */
    readAt?: string | null;
    text?: string | null;
    /** @format uuid */
    tripId?: string | null;
    tripReference?: string | null;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageTripSummary {
  items: {
    /**
     * Absent for a driver.
     * @format int64
     */
    agreedPrice?: number | null;
    /** @format uuid */
    bidId?: string | null;
    containerNo?: string | null;
    /** @format int32 */
    containerSize: number;
    containerType: ContainerType;
    /** @format date-time */
    deliveredAt?: string | null;
    destination: City;
    /** @format int32 */
    distanceKm: number;
    /** @format uuid */
    driverId?: string | null;
    driverName?: string | null;
    /** @format date-time */
    etaAt?: string | null;
    /** @format uuid */
    id: string;
    /** Null for a driver, and for the shipper until the invoice is submitted. */
    invoiceStatus?: InvoiceStatus | null;
    lastPos?: Position | null;
    /** @format uuid */
    loadId: string;
    mode: TransportMode;
    nearestTown?: City | null;
    origin: City;
    /** @format date */
    pickupDate: string;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    provider: OrgSummary;
    /** Such as `T-20417`. */
    reference: string;
    /** @format int32 */
    remainingKm?: number | null;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    shipper: OrgSummary;
    /** @format date-time */
    startedAt?: string | null;
    /** Declared in the order in which a trip passes through them. */
    status: TripStatus;
    /** Null unless the trip is in transit by road. */
    trackingStatus?: TrackingStatus | null;
    /** @format uuid */
    vehicleId?: string | null;
    vehiclePlate?: string | null;
    /** What the caller is to a trip. An owner-driver is both provider and driver. */
    viewer: TripViewer;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageVehicle {
  items: {
    /** @format double */
    capacityT: number;
    /**
     * The broker's client who owns the vehicle.
     * @format uuid
     */
    clientId?: string | null;
    /** @format uuid */
    driverId?: string | null;
    driverName?: string | null;
    /** @format uuid */
    id: string;
    /** Whether the vehicle is assigned to an active trip. */
    isBusy: boolean;
    kind: VehicleKind;
    /** @format uuid */
    orgId: string;
    plate: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageWebhook {
  items: {
    /** @format date-time */
    createdAt: string;
    /** @format uuid */
    id: string;
    url: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageWebhookDelivery {
  items: {
    /** @format int32 */
    attemptCount: number;
    /** @format date-time */
    createdAt: string;
    eventType: string;
    /**
     * Sent as `webhook-id`.
     * @format uuid
     */
    id: string;
    /**
     * Of the last attempt; null if it got no reply.
     * @format int32
     */
    responseStatus?: number | null;
    /** `pending`, `delivered` or `failed`. */
    status: string;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageYard {
  items: {
    blocks: BlockUsage[];
    city: City;
    /** @format int32 */
    closingHour: number;
    counts: YardCounts;
    /** @format uuid */
    id: string;
    name: string;
    /** @format int32 */
    openingHour: number;
    /** @format int32 */
    slotCapacity: number;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
export interface PageYardListing {
  items: {
    city: City;
    /** @format int32 */
    closingHour: number;
    /** @format uuid */
    id: string;
    name: string;
    /** @format int32 */
    openingHour: number;
    /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
    org: OrgSummary;
  }[];
  /** @format uuid */
  nextCursor?: string | null;
}
/**
 * An amount in paise, from 0 to ₹10 crore.
 * @format int64
 */
export type Paise = number;
export interface Payment {
  /** @format int64 */
  amount: number;
  bankReference?: string | null;
  /** @format date-time */
  createdAt: string;
  /** `out` for the payer and `in` for the payee. */
  direction: PaymentDirection;
  failureCode?: string | null;
  /** @format uuid */
  id: string;
  /** Set when the payer must make the transfer. */
  instructions?: TransferInstructions | null;
  /** @format uuid */
  invoiceId?: string | null;
  kind: PaymentKind;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  payee: OrgSummary;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  payer: OrgSummary;
  providerRef?: string | null;
  /** @format date-time */
  settledAt?: string | null;
  status: PaymentStatus;
  /** @format int64 */
  transferAmount: number;
  /**
   * The same on all the payments that one transfer of money covers.
   * @format uuid
   */
  transferId: string;
  /** The trips that the transfer pays for, this one included. */
  transferTripReferences: string[];
  /** @format uuid */
  tripId: string;
  tripReference: string;
}
export interface PaymentInput {
  /** All that can still be paid, by default. */
  amount?: PositivePaise | null;
}
export interface PayoutAccount {
  accountNumber: string;
  holderName: string;
  ifsc: string;
  upiId?: string | null;
}
export interface PayoutAccountInput {
  /** A bank account number of 9 to 18 digits. */
  accountNumber: AccountNumber;
  /** From `POST /payout-account/code`. */
  code: ShortText;
  /** One line of 1 to 120 characters, trimmed. */
  holderName: ShortText;
  /** A bank branch code, such as `HDFC0001234`. */
  ifsc: Ifsc;
  upiId?: UpiId | null;
}
export interface PayoutSettings {
  account?: PayoutAccount | null;
}
/**
 * A whole percentage from 0 to 100.
 * @format int32
 */
export type Percent = number;
export interface PhoneChange {
  /** One line of 1 to 120 characters, trimmed. */
  code: ShortText;
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
}
export interface PhoneCodeRequest {
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
}
/** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
export type PhoneNumber = string;
export type PlacedBid = Bid & {
  /** A load as lists show it. */
  load: LoadSummary;
};
/** A state, Delhi or BH series plate, stored with district and serial zero-padded: `GJ06Y7317`. */
export type Plate = string;
export interface Pod {
  /** @format date-time */
  capturedAt: string;
  extraPhotoUrls: string[];
  /** @format uuid */
  id: string;
  /** @format double */
  lat?: number | null;
  /** @format double */
  lng?: number | null;
  photoUrl: string;
  receiverName: string;
  remarks?: string | null;
  signatureUrl: string;
  /** @format uuid */
  tripId: string;
}
export interface PodInput {
  /** @format date-time */
  capturedAt: string;
  /** Up to 5. */
  extraPhotoUrls?: UploadUrl[];
  lat?: Latitude | null;
  lng?: Longitude | null;
  /** A URL from `POST /uploads`, relative to the server. */
  photoUrl: UploadUrl;
  /** One line of 1 to 120 characters, trimmed. */
  receiverName: ShortText;
  /** Damage or shortage. */
  remarks?: LongText | null;
  /** A URL from `POST /uploads`, relative to the server. */
  signatureUrl: UploadUrl;
}
export interface Point {
  /** @format double */
  lat: number;
  /** @format double */
  lng: number;
}
export interface Position {
  /** @format date-time */
  at: string;
  /** @format double */
  lat: number;
  /** @format double */
  lng: number;
}
export interface PositionBatch {
  /** Up to 500, in any order. */
  positions: Position[];
}
export interface PositionReceipt {
  /** @min 0 */
  acceptedCount: number;
  /** False once the trip has ended or has another driver; the phone should then stop tracking it. */
  isTracking: boolean;
  /** @min 0 */
  rejectedCount: number;
}
/**
 * An amount in paise, from 1 paisa to ₹10 crore.
 * @format int64
 */
export type PositivePaise = number;
export type PostedLoad = LoadSummary & {
  /** @format int64 */
  activeBidCount: number;
};
export interface Problem {
  /** Stable and snake_case. */
  code: string;
  /** For developers; its wording may change. */
  detail: string;
  errors: FieldError[];
  /**
   * @format int32
   * @min 0
   */
  status: number;
  title: string;
}
export type Profile = OrgSummary & {
  /** Whether the caller's org has a delivered trip with this one. */
  canRecommend: boolean;
  hasRecommended: boolean;
  /** @format date-time */
  joinedAt: string;
  /** The five with the most delivered trips. */
  lanes: Lane[];
  /** The ten most recent. */
  recommendedBy: OrgSummary[];
  /**
   * Delivered, on either side.
   * @format int64
   */
  tripCount: number;
  /**
   * The median time from an invoice's submission to its payment. Null with fewer than three invoices.
   * @format int32
   */
  usualDaysToPay?: number | null;
  /** @format int64 */
  vehicleCount: number;
};
export interface QueueCounts {
  /** @format int64 */
  abuseReportCount: number;
  /** @format int64 */
  disputeCount: number;
  /** @format int64 */
  failedJobCount: number;
  /** @format int64 */
  paymentCount: number;
  /** @format int64 */
  unreadConversationCount: number;
  /** @format int64 */
  verificationCount: number;
}
/** Per container. `low` and `high` are the weighted 20th and 80th percentiles. */
export interface RateRange {
  /** Which bookings a range comes from, closest first. */
  basis: RateBasis;
  /** @format int64 */
  high: number;
  /** @format int64 */
  low: number;
  /** @format int64 */
  median: number;
  /** @min 0 */
  tripCount: number;
}
export interface ReadReceipt {
  /**
   * The notification to mark. Without it, all are marked.
   * @format uuid
   */
  id?: string | null;
}
export interface Reinstatement {
  /** 1 to 1,000 characters, trimmed. It may have line breaks. */
  reason: LongText;
}
export interface ReportInput {
  kind: ReportKind;
  note?: LongText | null;
  /** @format date-time */
  occurredAt: string;
}
/** @format int32 */
export type RequestLimit = number;
export interface RetrievalMove {
  container: Container;
  /** Absent when the yard has no room for it. */
  to?: SlotSuggestion | null;
}
export interface ReturnLoad {
  /**
   * From the trip's destination to the load's pickup.
   * @format int32
   */
  approachKm: number;
  /** A load as lists show it. */
  load: LoadSummary;
  /**
   * Against driving back empty.
   * @format int32
   */
  savedKm: number;
}
/** The other load of an import and export that could share a container, if the shipping line approves. */
export interface ReuseOption {
  /** Where the import is emptied, or the export is stuffed. */
  city: City;
  /**
   * The export's pickup date.
   * @format date
   */
  handoverDate: string;
  /** @format uuid */
  loadId: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  org: OrgSummary;
  reference: string;
  /** @format int32 */
  savedKm: number;
}
export interface Review {
  /** Null once the author's profile is hidden. */
  author?: OrgSummary | null;
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  /** @format int32 */
  stars: number;
  text?: string | null;
  /** @format uuid */
  toOrgId: string;
}
export interface ReviewInput {
  /** From 1 to 5. */
  stars: Stars;
  text?: LongText | null;
  /** @format uuid */
  tripId: string;
}
export interface SavedLane {
  /** Null for anywhere. */
  destination?: City | null;
  /** @format uuid */
  id: string;
  origin: City;
}
export interface SavedLaneInput {
  destinationCityId?: CityId | null;
  /** The id of a place from `GET /cities`. */
  originCityId: CityId;
}
export interface Session {
  token: string;
  user: User;
}
export interface ShareLink {
  /** @format date-time */
  expiresAt: string;
  url: string;
}
export interface ShipmentSummary {
  carrier?: Carrier | null;
  containerNo: string;
  dischargeCity?: City | null;
  dischargePort?: string | null;
  equipment?: Equipment | null;
  /**
   * The vessel's arrival at the port of discharge. Where the port's time zone is unknown, its local time as UTC.
   * @format date-time
   */
  eta?: string | null;
  /**
   * The first ETA that the line gave.
   * @format date-time
   */
  firstEta?: string | null;
  /** @format int32 */
  freeDays?: number | null;
  /**
   * The caller's subscription, if any.
   * @format uuid
   */
  id?: string | null;
  /** The code of the latest actual event. */
  lastEvent?: string | null;
  /** @format date */
  lastFreeDay?: string | null;
  stage: ShipmentStage;
  /**
   * When the line last answered or sent a message about it.
   * @format date-time
   */
  updatedAt?: string | null;
}
/** One line of 1 to 120 characters, trimmed. */
export type ShortText = string;
export interface SignedInDevice {
  deviceName?: string | null;
  /**
   * The session's id.
   * @format uuid
   */
  id: string;
  isCurrent: boolean;
  /** @format date-time */
  lastUsedAt: string;
}
/** @format int32 */
export type SlotCapacity = number;
export interface SlotInput {
  /** A row or a bay, or a count of them: 1 to 100. */
  bay: GridIndex;
  /** The block's name. */
  block: ShortText;
  /** A row or a bay, or a count of them: 1 to 100. */
  row: GridIndex;
  /** 1 is the ground and 5 the highest. */
  tier: Tier;
}
export type SlotSuggestion = YardSlot & {
  /** @format uuid */
  blockId: string;
  /** A laden reefer, for which no block with plugs has room. */
  lacksReeferPlug: boolean;
  /** How a block's shipping line suits a container, best first. */
  lineFit: LineFit;
  reason: SuggestionReason;
  /**
   * The probability that the container is still there when one below it leaves.
   * @format double
   */
  rehandleRisk: number;
  strategy: SlotStrategy;
};
export interface StaffInvitationInput {
  /** An Indian mobile number in any usual spelling, stored as `+919876543210`. */
  phone: PhoneNumber;
  /** One or more of the roles that the org's type has. */
  roles: Role[];
}
/**
 * From 1 to 5.
 * @format int32
 */
export type Stars = number;
export interface StepInput {
  /** @format date-time */
  occurredAt: string;
  /** `at_pickup`, `loaded`, `in_transit` or `delivered`. */
  status: TripStatus;
}
/** The street address and contact at one end of a load. Only the parties of a booking see it. */
export interface Stop {
  address?: LongText | null;
  contactName?: ShortText | null;
  contactPhone?: PhoneNumber | null;
}
export interface Support {
  /** Opens the platform's chat in a messaging app. Null if it has none. */
  messagingUrl?: string | null;
  /** Null if the platform has no support line. */
  phone?: string | null;
  /** @format int64 */
  unreadCount: number;
}
export interface SupportMessage {
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  isFromSupport: boolean;
  photoUrl?: string | null;
  /** @format date-time */
  readAt?: string | null;
  text?: string | null;
  /** @format uuid */
  tripId?: string | null;
  tripReference?: string | null;
}
export interface SupportMessageInput {
  photoUrl?: UploadUrl | null;
  /** Required without `photoUrl`. */
  text?: LongText | null;
  /** @format uuid */
  tripId?: string | null;
}
/** A GSTIN with a correct check character, or a PAN. Stored in upper case. */
export type TaxId = string;
/** A party as an invoice names it. */
export interface TaxParty {
  address?: string | null;
  name: string;
  state?: string | null;
  /** The two digits that stand for the state in a GSTIN. */
  stateCode?: string | null;
  taxId: string;
}
export interface TaxRates {
  /** The GST rates that an issuer may choose under forward charge. */
  forwardChargePercents: number[];
  /**
   * The GST rate under reverse charge.
   * @format int32
   */
  reverseChargePercent: number;
  /** The TDS rates that a payer may choose. */
  tdsPercents: number[];
}
export interface Team {
  /** The open staff invitations. `id` is the invitation's, and `name` is empty. */
  invitations: Member[];
  members: Member[];
}
/**
 * 1 is the ground and 5 the highest.
 * @format int32
 */
export type Tier = number;
/**
 * A weight in tonnes, from 0.1 to 100.
 * @format double
 */
export type Tonnes = number;
export interface TrackSubscriptionInput {
  carrierId?: CarrierId | null;
  /** A container, or a bill of lading for all of its containers. */
  containerNo: TrackingReference;
  freeDays?: FreeDays | null;
}
/** `events`, `eta`, `updatedAt`, `etaHistory` and `landEvents` are those of the first of `containers`. */
export interface Tracking {
  /** The carrier that was asked. */
  carrier?: Carrier | null;
  containers: ShipmentSummary[];
  /** @format date-time */
  eta?: string | null;
  etaHistory: EtaChange[];
  /** Oldest first. */
  events: VoyageEvent[];
  /** `unavailable` means that the feed is slow, refusing or over its quota. */
  feedStatus: FeedStatus;
  isContainer: boolean;
  /** Only those that the caller's org took part in. */
  landEvents: LandEvent[];
  /** The places that Haulyard lists among the events' locations, by UN/LOCODE. */
  ports: Partial<Record<string, City>>;
  /** A container number, or a bill of lading number of 6 to 35 letters and digits. */
  reference: TrackingReference;
  /** @format date-time */
  updatedAt?: string | null;
}
/** A container number, or a bill of lading number of 6 to 35 letters and digits. */
export type TrackingReference = string;
export interface Trail {
  /** Oldest first, thinned evenly to at most 400, and always with the latest. */
  positions: Position[];
}
export interface TransferInput {
  /**
   * The sum that the payer was shown. The request is refused if it has changed.
   * @format int64
   */
  expectedAmount?: number | null;
  /** 1 to 100 approved invoices of one issuer. */
  invoiceIds: string[];
}
export interface TransferInstructions {
  account: PayoutAccount;
  upiLink: string;
}
export type Trip = TripSummary & {
  /** Absent for a driver. */
  account?: TripAccount | null;
  cargoType: string;
  /** @format int32 */
  currentLegSeq: number;
  /** The street address and contact at one end of a load. Only the parties of a booking see it. */
  delivery: Stop;
  /** @format date */
  emptyReturnDate?: string | null;
  emptyReturnDepot?: string | null;
  events: TripEvent[];
  /** @format date-time */
  ewayBillExpiresAt?: string | null;
  ewayBillNo?: string | null;
  /** All of them for the provider, and their own for a driver. */
  expenses: TripExpense[];
  isHighCube: boolean;
  legs: TripLeg[];
  /** @format date-time */
  loadingConfirmedAt?: string | null;
  lorryReceiptNo?: string | null;
  movement: Movement;
  /** The street address and contact at one end of a load. Only the parties of a booking see it. */
  pickup: Stop;
  /** Usually one. The office and a driver who was offline may each have made one. */
  pods: Pod[];
  providerPhone?: string | null;
  route: Point[];
  sealNo?: string | null;
  shipmentReference?: string | null;
  shipperPhone?: string | null;
  shippingLine?: string | null;
  /** @format double */
  weightT: number;
};
export interface TripAccount {
  /** @format int64 */
  advanceAmount: number;
  /**
   * What the shipper owes now; negative for a refund due.
   * @format int64
   */
  dueAmount: number;
  /** @format int64 */
  haltingRate: number;
  /** @format int64 */
  paidAmount: number;
  /**
   * Payments started and not yet captured or failed.
   * @format int64
   */
  pendingAmount: number;
  /** @format int64 */
  pendingRefundAmount: number;
}
export interface TripDocuments {
  containerNo?: ContainerNumber | null;
  /** @format date-time */
  ewayBillExpiresAt?: string | null;
  ewayBillNo?: EwayBillNumber | null;
  lorryReceiptNo?: ShortText | null;
  sealNo?: ShortText | null;
}
export interface TripEvent {
  /** @format uuid */
  id: string;
  /** Whether `occurredAt` was moved, because it was in the future or before the previous step. */
  isTimeClamped: boolean;
  kind: TripEventKind;
  note?: string | null;
  /**
   * The phone's time.
   * @format date-time
   */
  occurredAt: string;
  /**
   * The server's time.
   * @format date-time
   */
  recordedAt: string;
  /** Set when `kind` is `status`. */
  status?: TripStatus | null;
}
export interface TripExpense {
  /** @format int64 */
  amount: number;
  /** @format uuid */
  authorUserId: string;
  /** @format uuid */
  id: string;
  kind: string;
  /** @format date-time */
  occurredAt: string;
  receiptUrl?: string | null;
}
export interface TripExpenseInput {
  /** An amount in paise, from 1 paisa to ₹10 crore. */
  amount: PositivePaise;
  /** One line of 1 to 120 characters, trimmed. */
  kind: ShortText;
  /** @format date-time */
  occurredAt: string;
  receiptUrl?: UploadUrl | null;
}
export interface TripLeg {
  /**
   * Null on the last leg, which ends with `delivered`.
   * @format date-time
   */
  completedAt?: string | null;
  /** @format uuid */
  driverId?: string | null;
  driverName?: string | null;
  driverPhone?: string | null;
  /** @format uuid */
  driverUserId?: string | null;
  from: City;
  mode: TransportMode;
  /** The railway receipt, or the vessel and voyage. */
  reference?: string | null;
  /** @format int32 */
  seq: number;
  /**
   * Null on the first leg until its hand-over: that leg starts with `in_transit`.
   * @format date-time
   */
  startedAt?: string | null;
  to: City;
  /** @format uuid */
  vehicleId?: string | null;
  vehiclePlate?: string | null;
}
export interface TripSharing {
  /** Null while the trip is not shared. */
  link?: ShareLink | null;
}
/** A trip as lists show it. The vehicle and driver are those of the current leg. */
export interface TripSummary {
  /**
   * Absent for a driver.
   * @format int64
   */
  agreedPrice?: number | null;
  /** @format uuid */
  bidId?: string | null;
  containerNo?: string | null;
  /** @format int32 */
  containerSize: number;
  containerType: ContainerType;
  /** @format date-time */
  deliveredAt?: string | null;
  destination: City;
  /** @format int32 */
  distanceKm: number;
  /** @format uuid */
  driverId?: string | null;
  driverName?: string | null;
  /** @format date-time */
  etaAt?: string | null;
  /** @format uuid */
  id: string;
  /** Null for a driver, and for the shipper until the invoice is submitted. */
  invoiceStatus?: InvoiceStatus | null;
  lastPos?: Position | null;
  /** @format uuid */
  loadId: string;
  mode: TransportMode;
  nearestTown?: City | null;
  origin: City;
  /** @format date */
  pickupDate: string;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  provider: OrgSummary;
  /** Such as `T-20417`. */
  reference: string;
  /** @format int32 */
  remainingKm?: number | null;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  shipper: OrgSummary;
  /** @format date-time */
  startedAt?: string | null;
  /** Declared in the order in which a trip passes through them. */
  status: TripStatus;
  /** Null unless the trip is in transit by road. */
  trackingStatus?: TrackingStatus | null;
  /** @format uuid */
  vehicleId?: string | null;
  vehiclePlate?: string | null;
  /** What the caller is to a trip. An owner-driver is both provider and driver. */
  viewer: TripViewer;
}
/** What the caller is to a trip. An owner-driver is both provider and driver. */
export interface TripViewer {
  isAdmin: boolean;
  /** The driver of any of its legs. */
  isDriver: boolean;
  isProvider: boolean;
  isShipper: boolean;
}
export interface UnreadCount {
  /** @format int64 */
  unreadCount: number;
}
/** A UPI address, such as `name@bank`. */
export type UpiId = string;
export interface Upload {
  url: string;
}
/** A URL from `POST /uploads`, relative to the server. */
export type UploadUrl = string;
export interface User {
  /** Where an urgent alert goes, besides the app. */
  alertChannel: AlertChannel;
  /** @format date-time */
  createdAt: string;
  /** @format date-time */
  deletionRequestedAt?: string | null;
  email?: string | null;
  /** @format uuid */
  id: string;
  language: Language;
  /** Empty until the user gives one. */
  name: string;
  org?: Org | null;
  /** @format uuid */
  orgId?: string | null;
  phone: string;
  roles: Role[];
}
export interface UserUpdate {
  alertChannel?: AlertChannel | null;
  language?: Language | null;
  name?: ShortText | null;
}
export interface Vehicle {
  /** @format double */
  capacityT: number;
  /**
   * The broker's client who owns the vehicle.
   * @format uuid
   */
  clientId?: string | null;
  /** @format uuid */
  driverId?: string | null;
  driverName?: string | null;
  /** @format uuid */
  id: string;
  /** Whether the vehicle is assigned to an active trip. */
  isBusy: boolean;
  kind: VehicleKind;
  /** @format uuid */
  orgId: string;
  plate: string;
}
export interface VehicleInput {
  /** A weight in tonnes, from 0.1 to 100. */
  capacityT: Tonnes;
  /**
   * The broker's client who owns the vehicle.
   * @format uuid
   */
  clientId?: string | null;
  /** @format uuid */
  driverId?: string | null;
  kind: VehicleKind;
  /** A state, Delhi or BH series plate, stored with district and serial zero-padded: `GJ06Y7317`. */
  plate: Plate;
}
/** What happened, where and when. Anyone who knows the container's number may see it. */
export interface VoyageEvent {
  /** The code as the carrier sent it. */
  carrierCode: string;
  /** Declared from the least certain to the most. */
  classifier: Classifier;
  /** DCSA's code, such as `DISC`. Null when the carrier's code has no equivalent. */
  code?: string | null;
  description?: string | null;
  isEmpty?: boolean | null;
  /** The wall-clock time at the location. Null when the message had no valid time. */
  localTime?: string | null;
  /** A UN/LOCODE. */
  locationCode?: string | null;
  locationName?: string | null;
  mode?: Conveyance | null;
  /**
   * Null when the location's time zone is unknown.
   * @format date-time
   */
  occurredAt?: string | null;
  vesselName?: string | null;
  voyage?: string | null;
}
export interface WalkInInput {
  appointmentType: AppointmentType;
  /** For a drop. */
  container?: ContainerDetails | null;
  containerNo?: ContainerNumber | null;
  /** One line of 1 to 120 characters, trimmed. */
  driverName: ShortText;
  /** A state, Delhi or BH series plate, stored with district and serial zero-padded: `GJ06Y7317`. */
  plate: Plate;
}
export interface Wallet {
  /**
   * What a broker's clients owe it on closed trips. It is not part of `receivableAmount`.
   * @format int64
   */
  commissionAmount: number;
  /** @format int64 */
  payableAmount: number;
  /** @format int64 */
  payableCount: number;
  /** @format int64 */
  receivableAmount: number;
  /** @format int64 */
  receivableCount: number;
}
export interface WalletInsights {
  ages: AgeBand[];
  /** The 100 with the most outstanding. */
  counterparties: CounterpartyDues[];
  /** The last six months, oldest first. */
  months: MonthlyCashFlow[];
}
export interface Webhook {
  /** @format date-time */
  createdAt: string;
  /** @format uuid */
  id: string;
  url: string;
}
export interface WebhookDelivery {
  /** @format int32 */
  attemptCount: number;
  /** @format date-time */
  createdAt: string;
  eventType: string;
  /**
   * Sent as `webhook-id`.
   * @format uuid
   */
  id: string;
  /**
   * Of the last attempt; null if it got no reply.
   * @format int32
   */
  responseStatus?: number | null;
  /** `pending`, `delivered` or `failed`. */
  status: string;
}
export interface WebhookInput {
  /** A public HTTPS address. */
  url: LongText;
}
export interface Yard {
  blocks: BlockUsage[];
  city: City;
  /** @format int32 */
  closingHour: number;
  counts: YardCounts;
  /** @format uuid */
  id: string;
  name: string;
  /** @format int32 */
  openingHour: number;
  /** @format int32 */
  slotCapacity: number;
}
export interface YardCounts {
  /** @format int64 */
  capacityTeu: number;
  /** @format int64 */
  gateInTodayCount: number;
  /** @format int64 */
  gateOutTodayCount: number;
  /** @format int64 */
  heldCount: number;
  /** @format int64 */
  pendingExaminationCount: number;
  /**
   * Includes the containers that await a slot.
   * @format int64
   */
  teu: number;
  /** @format int64 */
  unplacedCount: number;
}
export interface YardInput {
  /** Blocks to add. */
  blocks?: BlockInput[];
  /** The id of a place from `GET /cities`. */
  cityId: CityId;
  /** 24 by default. A yard that closes at or before its opening hour is open past midnight. */
  closingHour?: ClosingHour | null;
  /** One line of 1 to 120 characters, trimmed. */
  name: ShortText;
  /** 0 by default. */
  openingHour?: OpeningHour | null;
  /** Appointments an hour; 20 by default. */
  slotCapacity?: SlotCapacity | null;
}
export interface YardInsights {
  ageing: AgeingBand[];
  /** @format int64 */
  capacityTeu: number;
  /**
   * The mean over the visits that overlap the period. One that has not ended counts up to now.
   * @format double
   */
  dwellDays?: number | null;
  forecast: DailyTeu[];
  /** The 20 largest groups of each dimension. */
  groups: InsightGroup[];
  isMinRehandlesOffered: boolean;
  /** The TEU at this time of day, ending with today. */
  occupancy: DailyTeu[];
  /**
   * The same figure as it stood 30 days ago.
   * @format double
   */
  previousDwellDays?: number | null;
  /**
   * Recorded moves from one slot to another.
   * @format int64
   */
  rehandleCount: number;
  /** Absent until enough containers have left. */
  replay?: YardReplay | null;
  /**
   * Recorded gate-outs.
   * @format int64
   */
  retrievalCount: number;
  /** @format int64 */
  teu: number;
}
export interface YardListing {
  city: City;
  /** @format int32 */
  closingHour: number;
  /** @format uuid */
  id: string;
  name: string;
  /** @format int32 */
  openingHour: number;
  /** An org as everyone sees it. Select it as `summarize_org(orgs) AS "name!: SqlJson<OrgSummary>"`. */
  org: OrgSummary;
}
/** It is stored as JSON in `yards.replay`. */
export interface YardReplay {
  /**
   * @format int32
   * @min 0
   */
  lowestTierRehandleCount: number;
  /**
   * @format int32
   * @min 0
   */
  minRehandlesRehandleCount: number;
  /**
   * @format int32
   * @min 0
   */
  retrievalCount: number;
}
export interface YardSlot {
  /** @format int32 */
  bay: number;
  /** The block's name. */
  block: string;
  /** @format int32 */
  row: number;
  /** @format int32 */
  tier: number;
}
import type {
  AxiosInstance,
  AxiosRequestConfig,
  AxiosResponse,
  ResponseType,
} from "axios";
export type QueryParamsType = Record<string | number, any>;
export interface FullRequestParams
  extends Omit<AxiosRequestConfig, "data" | "params" | "url" | "responseType"> {
  /** set parameter to `true` for call `securityWorker` for this request */
  secure?: boolean;
  /** request path */
  path: string;
  /** content type of request body */
  type?: ContentType;
  /** query params */
  query?: QueryParamsType;
  /** format of response (i.e. response.json() -> format: "json") */
  format?: ResponseType;
  /** request body */
  body?: unknown;
}
export type RequestParams = Omit<
  FullRequestParams,
  "body" | "method" | "query" | "path"
>;
export interface ApiConfig<SecurityDataType = unknown>
  extends Omit<AxiosRequestConfig, "data" | "cancelToken"> {
  securityWorker?: (
    securityData: SecurityDataType | null,
  ) => Promise<AxiosRequestConfig | void> | AxiosRequestConfig | void;
  secure?: boolean;
  format?: ResponseType;
}
export type ContentType =
  | "application/json"
  | "application/vnd.api+json"
  | "multipart/form-data"
  | "application/x-www-form-urlencoded"
  | "text/plain";
export declare class HttpClient<SecurityDataType = unknown> {
  instance: AxiosInstance;
  private securityData;
  private securityWorker?;
  private secure?;
  private format?;
  constructor({
    securityWorker,
    secure,
    format,
    ...axiosConfig
  }?: ApiConfig<SecurityDataType>);
  setSecurityData: (data: SecurityDataType | null) => void;
  protected mergeRequestParams(
    params1: AxiosRequestConfig,
    params2?: AxiosRequestConfig,
  ): AxiosRequestConfig;
  protected stringifyFormItem(formItem: unknown): string;
  protected createFormData(input: Record<string, unknown>): FormData;
  request: <T = any, _E = any>({
    secure,
    path,
    type,
    query,
    format,
    body,
    ...params
  }: FullRequestParams) => Promise<T>;
}
/**
 * @title Haulyard API
 * @version 1.0.0
 *
 * Amounts are integer paise. Writes accept an `Idempotency-Key` header. Errors are RFC 9457 problem details with a stable `code`.
 */
export declare class Api<SecurityDataType extends unknown> {
  http: HttpClient<SecurityDataType>;
  constructor(http: HttpClient<SecurityDataType>);
  community: {
    /**
     * No description
     *
     * @tags community
     * @name ReportAbuse
     * @summary Reports a profile or a load to the admins. Reporting it again replaces the reason.
     * @request POST:/abuse-reports
     * @secure
     */
    reportAbuse: (
      data: AbuseReportInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags community
     * @name ListProfiles
     * @summary The directory of orgs, longest-standing first.
     * @request GET:/profiles
     * @secure
     */
    listProfiles: (
      query?: {
        /** Part of the name, in any case. */
        search?: ShortText;
        type?: OrgType;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageOrgSummary>>;
    /**
     * No description
     *
     * @tags community
     * @name GetProfile
     * @request GET:/profiles/{id}
     * @secure
     */
    getProfile: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Profile>>;
    /**
     * No description
     *
     * @tags community
     * @name RecommendOrg
     * @summary Recommends an org with which the caller's has a delivered trip.
     * @request PUT:/profiles/{id}/recommendation
     * @secure
     */
    recommendOrg: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags community
     * @name WithdrawRecommendation
     * @request DELETE:/profiles/{id}/recommendation
     * @secure
     */
    withdrawRecommendation: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags community
     * @name ListProfileReviews
     * @request GET:/profiles/{id}/reviews
     * @secure
     */
    listProfileReviews: (
      id: string,
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageReview>>;
    /**
     * No description
     *
     * @tags community
     * @name CreateReview
     * @summary Reviews the other party of a delivered trip, once.
     * @request POST:/reviews
     * @secure
     */
    createReview: (
      data: ReviewInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Review>>;
    /**
     * No description
     *
     * @tags community
     * @name ListTripReviews
     * @summary The reviews that the two parties of a trip have written.
     * @request GET:/trips/{id}/reviews
     * @secure
     */
    listTripReviews: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageReview>>;
  };
  admin: {
    /**
     * No description
     *
     * @tags admin
     * @name ListAbuseReports
     * @summary The open reports, oldest first.
     * @request GET:/admin/abuse-reports
     * @secure
     */
    listAbuseReports: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageAbuseReport>>;
    /**
     * No description
     *
     * @tags admin
     * @name DismissAbuseReport
     * @request POST:/admin/abuse-reports/{id}/dismiss
     * @secure
     */
    dismissAbuseReport: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name UnlockAccount
     * @summary Lets an account that has been unused for 90 days sign in with a code alone.
     * @request POST:/admin/account-unlocks
     * @secure
     */
    unlockAccount: (
      data: AccountUnlock,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name ListAuditEntries
     * @summary Every admin action and gate override, newest first.
     * @request GET:/admin/audit-log
     * @secure
     */
    listAuditEntries: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageAuditEntry>>;
    /**
     * No description
     *
     * @tags admin
     * @name ListFailedJobs
     * @request GET:/admin/failed-jobs
     * @secure
     */
    listFailedJobs: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageFailedJob>>;
    /**
     * No description
     *
     * @tags admin
     * @name RetryJob
     * @summary Queues a failed job again, with a full set of attempts.
     * @request POST:/admin/failed-jobs/{id}/retry
     * @secure
     */
    retryJob: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name ListOrgFiles
     * @summary The orgs that await verification, or those that match `search`; oldest first.
     * @request GET:/admin/orgs
     * @secure
     */
    listOrgFiles: (
      query?: {
        /** Part of a name, or a whole tax ID. Without it, the list is the verification queue. */
        search?: ShortText;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageOrgFile>>;
    /**
     * No description
     *
     * @tags admin
     * @name GetOrgFile
     * @request GET:/admin/orgs/{id}
     * @secure
     */
    getOrgFile: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<OrgFile>>;
    /**
     * No description
     *
     * @tags admin
     * @name ApproveOrg
     * @request POST:/admin/orgs/{id}/approve
     * @secure
     */
    approveOrg: (
      id: string,
      data: OrgApproval,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name RejectOrg
     * @request POST:/admin/orgs/{id}/reject
     * @secure
     */
    rejectOrg: (
      id: string,
      data: OrgRejection,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name SuspendOrg
     * @summary Takes the org's roles and API keys away, hides it, withdraws its offers and closes the reports about it.
     * @request POST:/admin/orgs/{id}/suspend
     * @secure
     */
    suspendOrg: (
      id: string,
      data: AdminReason,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name LiftSuspension
     * @request POST:/admin/orgs/{id}/unsuspend
     * @secure
     */
    liftSuspension: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags admin
     * @name GetQueueCounts
     * @request GET:/admin/queues
     * @secure
     */
    getQueueCounts: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<QueueCounts>>;
    /**
     * No description
     *
     * @tags admin
     * @name ListReportedPayments
     * @summary The transfers that a payer has reported and the payee has not confirmed, each by its first payment; oldest first.
     * @request GET:/admin/reported-payments
     * @secure
     */
    listReportedPayments: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PagePayment>>;
    /**
     * No description
     *
     * @tags admin
     * @name SearchTrips
     * @request GET:/admin/trip-search
     * @secure
     */
    searchTrips: (
      query: {
        /** A trip's reference, with or without `T-`, or a container number. */
        search: ShortText;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageTripSummary>>;
  };
  carriers: {
    /**
     * No description
     *
     * @tags carriers
     * @name ListCarrierLinks
     * @request GET:/admin/carrier-links
     * @secure
     */
    listCarrierLinks: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageCarrierLink>>;
    /**
     * No description
     *
     * @tags carriers
     * @name CreateCarrierLink
     * @summary Connects a carrier. It may have one link of each kind.
     * @request POST:/admin/carrier-links
     * @secure
     */
    createCarrierLink: (
      data: CarrierLinkInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CarrierLink>>;
    /**
     * No description
     *
     * @tags carriers
     * @name GetCarrierLink
     * @request GET:/admin/carrier-links/{id}
     * @secure
     */
    getCarrierLink: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CarrierLink>>;
    /**
     * No description
     *
     * @tags carriers
     * @name UpdateCarrierLink
     * @request PUT:/admin/carrier-links/{id}
     * @secure
     */
    updateCarrierLink: (
      id: string,
      data: CarrierLinkInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CarrierLink>>;
    /**
     * No description
     *
     * @tags carriers
     * @name RenewInboundSecret
     * @summary Makes the secret with which the line posts to an EDI link, in place of any earlier one. It is shown only here.
     * @request POST:/admin/carrier-links/{id}/inbound-secret
     * @secure
     */
    renewInboundSecret: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<InboundSecret>>;
    /**
     * No description
     *
     * @tags carriers
     * @name TestCarrierLink
     * @summary Asks a DCSA link about a reference now, even while the link is paused or off. No event is stored.
     * @request POST:/admin/carrier-links/{id}/test
     * @secure
     */
    testCarrierLink: (
      id: string,
      data: LinkTestInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<LinkTest>>;
    /**
     * No description
     *
     * @tags carriers
     * @name ListCarriers
     * @summary Every catalogued line and NVOCC, those that serve India first.
     * @request GET:/carriers
     * @secure
     */
    listCarriers: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageCatalogueEntry>>;
  };
  edi: {
    /**
     * No description
     *
     * @tags edi
     * @name ListLinkMessages
     * @summary A link's messages in both directions, newest first.
     * @request GET:/admin/carrier-links/{id}/messages
     * @secure
     */
    listLinkMessages: (
      id: string,
      query?: {
        /** Lists only the failures. */
        isFailed?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageCarrierMessage>>;
    /**
     * No description
     *
     * @tags edi
     * @name UploadEdi
     * @summary Takes a file from an admin as if the line had posted it.
     * @request POST:/admin/carrier-links/{id}/messages
     * @secure
     */
    uploadEdi: (
      id: string,
      data: FileForm,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CarrierMessage>>;
    /**
     * No description
     *
     * @tags edi
     * @name ReplayCarrierMessage
     * @summary Reads an inbound file again, or sends an undelivered CODECO again.
     * @request POST:/admin/carrier-messages/{id}/replay
     * @secure
     */
    replayCarrierMessage: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CarrierMessage>>;
    /**
     * No description
     *
     * @tags edi
     * @name DownloadCarrierMessage
     * @summary The message as a file: any for an admin, and its own CODECOs for a yard.
     * @request GET:/carrier-messages/{id}/file
     * @secure
     */
    downloadCarrierMessage: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags edi
     * @name ReceiveEdi
     * @summary Where a line posts an EDIFACT or X12 file of at most 10 MiB, with the link's secret as its bearer token. The file is kept even if it has errors, which the reply lists. Posting it again changes nothing.
     * @request POST:/edi/{id}
     * @secure
     */
    receiveEdi: (
      id: string,
      data: AccountNumber,
      params?: RequestParams,
    ) => Promise<AxiosResponse<CarrierMessage>>;
    /**
     * No description
     *
     * @tags edi
     * @name ListGateReports
     * @summary The yard's CODECOs, newest first.
     * @request GET:/yards/{id}/gate-reports
     * @secure
     */
    listGateReports: (
      id: string,
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageCarrierMessage>>;
    /**
     * No description
     *
     * @tags edi
     * @name ListLineOrders
     * @summary The yard's orders that are not cancelled, newest first.
     * @request GET:/yards/{id}/line-orders
     * @secure
     */
    listLineOrders: (
      id: string,
      query?: {
        /** Only the orders for this container or this booking. */
        search?: string;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageLineOrder>>;
  };
  support: {
    /**
     * No description
     *
     * @tags support
     * @name ListConversations
     * @summary The conversations, by their latest message.
     * @request GET:/admin/conversations
     * @secure
     */
    listConversations: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageConversation>>;
    /**
     * No description
     *
     * @tags support
     * @name GetConversation
     * @summary `id` is the user's.
     * @request GET:/admin/conversations/{id}
     * @secure
     */
    getConversation: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Conversation>>;
    /**
     * No description
     *
     * @tags support
     * @name ListConversationMessages
     * @request GET:/admin/conversations/{id}/messages
     * @secure
     */
    listConversationMessages: (
      id: string,
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageSupportMessage>>;
    /**
     * No description
     *
     * @tags support
     * @name SendReply
     * @summary Replies, and alerts the user unless an earlier reply is still unread.
     * @request POST:/admin/conversations/{id}/messages
     * @secure
     */
    sendReply: (
      id: string,
      data: SupportMessageInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<SupportMessage>>;
    /**
     * No description
     *
     * @tags support
     * @name MarkConversationRead
     * @request POST:/admin/conversations/{id}/read
     * @secure
     */
    markConversationRead: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags support
     * @name GetSupport
     * @request GET:/support
     * @secure
     */
    getSupport: (params?: RequestParams) => Promise<AxiosResponse<Support>>;
    /**
     * No description
     *
     * @tags support
     * @name ListSupportMessages
     * @summary The caller's conversation, newest first.
     * @request GET:/support/messages
     * @secure
     */
    listSupportMessages: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageSupportMessage>>;
    /**
     * No description
     *
     * @tags support
     * @name SendSupportMessage
     * @request POST:/support/messages
     * @secure
     */
    sendSupportMessage: (
      data: SupportMessageInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<SupportMessage>>;
    /**
     * No description
     *
     * @tags support
     * @name MarkSupportRead
     * @request POST:/support/read
     * @secure
     */
    markSupportRead: (params?: RequestParams) => Promise<AxiosResponse<Empty>>;
  };
  invoices: {
    /**
     * No description
     *
     * @tags invoices
     * @name ListDisputes
     * @summary The invoices in dispute, for an admin.
     * @request GET:/admin/disputes
     * @secure
     */
    listDisputes: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageDispute>>;
    /**
     * No description
     *
     * @tags invoices
     * @name ApproveInvoice
     * @summary Approves a submitted invoice and gives it its number. Approval is final.
     * @request POST:/invoices/{id}/approve
     * @secure
     */
    approveInvoice: (
      id: string,
      data: Approval,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Invoice>>;
    /**
     * No description
     *
     * @tags invoices
     * @name DecideDispute
     * @summary An admin ends a dispute by approving the invoice, as it stands or with other charges.
     * @request POST:/invoices/{id}/decision
     * @secure
     */
    decideDispute: (
      id: string,
      data: DisputeDecision,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Invoice>>;
    /**
     * No description
     *
     * @tags invoices
     * @name DisputeInvoice
     * @summary Disputes a submitted invoice, or adds a reply and evidence to an open dispute.
     * @request POST:/invoices/{id}/dispute
     * @secure
     */
    disputeInvoice: (
      id: string,
      data: DisputeInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Invoice>>;
    /**
     * No description
     *
     * @tags invoices
     * @name SubmitInvoice
     * @summary Freezes the draft or disputed invoice of a delivered trip and sends it to the shipper.
     * @request POST:/invoices/{id}/submit
     * @secure
     */
    submitInvoice: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Invoice>>;
    /**
     * No description
     *
     * @tags invoices
     * @name GetHaltingSuggestion
     * @summary The halting that the trip's recorded times support.
     * @request GET:/trips/{id}/halting-suggestion
     * @secure
     */
    getHaltingSuggestion: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<HaltingSuggestion>>;
    /**
     * No description
     *
     * @tags invoices
     * @name GetInvoice
     * @summary A trip's invoice. The shipper sees it once it is submitted.
     * @request GET:/trips/{id}/invoice
     * @secure
     */
    getInvoice: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Invoice>>;
    /**
     * No description
     *
     * @tags invoices
     * @name SaveInvoice
     * @summary Creates or replaces the trip's draft invoice, or corrects a disputed one.
     * @request PUT:/trips/{id}/invoice
     * @secure
     */
    saveInvoice: (
      id: string,
      data: InvoiceInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Invoice>>;
    /**
     * No description
     *
     * @tags invoices
     * @name DownloadInvoice
     * @summary The tax invoice as a PDF. Until approval it is a pro forma invoice with no number.
     * @request GET:/trips/{id}/invoice/pdf
     * @secure
     */
    downloadInvoice: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
  };
  partners: {
    /**
     * No description
     *
     * @tags partners
     * @name ListApiKeys
     * @request GET:/api-keys
     * @secure
     */
    listApiKeys: (params?: RequestParams) => Promise<AxiosResponse<PageApiKey>>;
    /**
     * No description
     *
     * @tags partners
     * @name CreateApiKey
     * @summary Creates a key, up to 10. `Idempotency-Key` is ignored, because a replay would need the token to be stored.
     * @request POST:/api-keys
     * @secure
     */
    createApiKey: (
      data: ApiKeyInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<NewApiKey>>;
    /**
     * No description
     *
     * @tags partners
     * @name RevokeApiKey
     * @request DELETE:/api-keys/{id}
     * @secure
     */
    revokeApiKey: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags partners
     * @name GetApiReference
     * @request GET:/docs
     * @secure
     */
    getApiReference: (params?: RequestParams) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags partners
     * @name GetOpenapiDocument
     * @request GET:/openapi.json
     * @secure
     */
    getOpenapiDocument: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags partners
     * @name ListWebhooks
     * @request GET:/webhooks
     * @secure
     */
    listWebhooks: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageWebhook>>;
    /**
     * No description
     *
     * @tags partners
     * @name CreateWebhook
     * @summary Adds an address that receives the org's events, up to 5. `Idempotency-Key` is ignored, as the reply holds a secret.
     * @request POST:/webhooks
     * @secure
     */
    createWebhook: (
      data: WebhookInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<NewWebhook>>;
    /**
     * No description
     *
     * @tags partners
     * @name RemoveWebhook
     * @request DELETE:/webhooks/{id}
     * @secure
     */
    removeWebhook: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags partners
     * @name ListWebhookDeliveries
     * @summary The last 30 days' deliveries, newest first.
     * @request GET:/webhooks/{id}/deliveries
     * @secure
     */
    listWebhookDeliveries: (
      id: string,
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageWebhookDelivery>>;
    /**
     * No description
     *
     * @tags partners
     * @name SendTestEvent
     * @summary Queues a `webhook.test` event.
     * @request POST:/webhooks/{id}/test
     * @secure
     */
    sendTestEvent: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
  };
  appointments: {
    /**
     * No description
     *
     * @tags appointments
     * @name ListAppointments
     * @summary A no-show or a denied truck can still be admitted, so it counts as still to come for 12 hours.
     * @request GET:/appointments
     * @secure
     */
    listAppointments: (
      query?: {
        /** True lists the finished ones, latest first. Otherwise the soonest of those to come is first. */
        isPast?: boolean;
        /** True lists those that the caller drives, and otherwise those of the caller's fleet. */
        isDriving?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageAppointment>>;
    /**
     * No description
     *
     * @tags appointments
     * @name CreateAppointment
     * @request POST:/appointments
     * @secure
     */
    createAppointment: (
      data: AppointmentInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Appointment>>;
    /**
     * No description
     *
     * @tags appointments
     * @name GetAppointment
     * @request GET:/appointments/{id}
     * @secure
     */
    getAppointment: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Appointment>>;
    /**
     * No description
     *
     * @tags appointments
     * @name UpdateAppointment
     * @summary Reschedules an appointment, or changes its truck or container. Its yard cannot change.
     * @request PUT:/appointments/{id}
     * @secure
     */
    updateAppointment: (
      id: string,
      data: AppointmentInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Appointment>>;
    /**
     * No description
     *
     * @tags appointments
     * @name CancelAppointment
     * @request POST:/appointments/{id}/cancel
     * @secure
     */
    cancelAppointment: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Appointment>>;
    /**
     * No description
     *
     * @tags appointments
     * @name ListYardAppointments
     * @summary Today's appointments that are still to be admitted, and the trucks in the yard, by slot time.
     * @request GET:/yards/{id}/appointments
     * @secure
     */
    listYardAppointments: (
      id: string,
      query?: {
        /** True lists the trucks that are in the yard, and false those not yet admitted. */
        isInside?: boolean;
        /** Part of a plate, container number, reference or fleet name. */
        search?: string;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageAppointment>>;
    /**
     * No description
     *
     * @tags appointments
     * @name ListGateSlots
     * @summary The hours of one day that a yard can still be booked for.
     * @request GET:/yards/{id}/gate-slots
     * @secure
     */
    listGateSlots: (
      id: string,
      query: {
        /** @format date */
        date: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageGateSlot>>;
    /**
     * No description
     *
     * @tags appointments
     * @name CreateWalkIn
     * @summary Records a truck that came with no appointment. Admitting it needs an override.
     * @request POST:/yards/{id}/walk-ins
     * @secure
     */
    createWalkIn: (
      id: string,
      data: WalkInInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Appointment>>;
  };
  gate: {
    /**
     * No description
     *
     * @tags gate
     * @name RecordDeparture
     * @summary Records that an admitted truck has left with no container, which ends its turnaround time.
     * @request POST:/appointments/{id}/departure
     * @secure
     */
    recordDeparture: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Appointment>>;
    /**
     * No description
     *
     * @tags gate
     * @name RunGateChecks
     * @summary What a decision with these readings would find. A reading of the right plate marks the truck `arrived`.
     * @request POST:/appointments/{id}/gate-checks
     * @secure
     */
    runGateChecks: (
      id: string,
      data: GateReadings,
      params?: RequestParams,
    ) => Promise<AxiosResponse<GateChecks>>;
    /**
     * No description
     *
     * @tags gate
     * @name ListAppointmentEvents
     * @summary An appointment's decisions, newest first.
     * @request GET:/appointments/{id}/gate-events
     * @secure
     */
    listAppointmentEvents: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageGateEvent>>;
    /**
     * No description
     *
     * @tags gate
     * @name CreateGateEvent
     * @summary Allows or denies a truck. Allowing a drop in opens its yard visit, and allowing a pickup out closes one.
     * @request POST:/appointments/{id}/gate-events
     * @secure
     */
    createGateEvent: (
      id: string,
      data: GateEventInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<GateEvent>>;
    /**
     * No description
     *
     * @tags gate
     * @name DownloadInterchangeReceipt
     * @request GET:/appointments/{id}/interchange-receipt
     * @secure
     */
    downloadInterchangeReceipt: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Blob>>;
    /**
     * No description
     *
     * @tags gate
     * @name CreateGateScan
     * @request POST:/gate-scans
     * @secure
     */
    createGateScan: (
      data: GateScanInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<GateScan>>;
    /**
     * No description
     *
     * @tags gate
     * @name ListGateLog
     * @summary A yard's decisions, newest first.
     * @request GET:/yards/{id}/gate-events
     * @secure
     */
    listGateLog: (
      id: string,
      query?: {
        isOverride?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageGateEvent>>;
    /**
     * No description
     *
     * @tags gate
     * @name GetGateSummary
     * @request GET:/yards/{id}/gate-summary
     * @secure
     */
    getGateSummary: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<GateSummary>>;
  };
  auth: {
    /**
     * No description
     *
     * @tags auth
     * @name RequestCode
     * @summary Sends a sign-in code. The reply is the same whether or not the number is registered.
     * @request POST:/auth/otp/request
     * @secure
     */
    requestCode: (
      data: CodeRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags auth
     * @name VerifyCode
     * @summary Exchanges a code for a token, and creates the account if the number is new.
     * @request POST:/auth/otp/verify
     * @secure
     */
    verifyCode: (
      data: CodeVerification,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Session>>;
    /**
     * No description
     *
     * @tags auth
     * @name RefreshSession
     * @summary Issues a new token for the session, with the user's current roles.
     * @request POST:/auth/refresh
     * @secure
     */
    refreshSession: (params?: RequestParams) => Promise<AxiosResponse<Session>>;
    /**
     * No description
     *
     * @tags auth
     * @name SignOut
     * @summary Ends the caller's session.
     * @request POST:/auth/sign-out
     * @secure
     */
    signOut: (params?: RequestParams) => Promise<AxiosResponse<Empty>>;
  };
  bookings: {
    /**
     * No description
     *
     * @tags bookings
     * @name AcceptBid
     * @summary Accepts a bid on the caller's load.
     * @request POST:/bids/{id}/accept
     * @secure
     */
    acceptBid: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Booking>>;
    /**
     * No description
     *
     * @tags bookings
     * @name BookLoad
     * @summary Book now: takes containers at the posted price, or at the rate of the caller's contract that fits the load.
     * @request POST:/loads/{id}/bookings
     * @secure
     */
    bookLoad: (
      id: string,
      data: BookNowInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Booking>>;
  };
  bids: {
    /**
     * No description
     *
     * @tags bids
     * @name WithdrawBid
     * @request POST:/bids/{id}/withdraw
     * @secure
     */
    withdrawBid: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Bid>>;
    /**
     * No description
     *
     * @tags bids
     * @name ListLoadBids
     * @summary A load's bids, active and lowest first: all of them for its poster, and its own for a bidder. A replaced bid is left out.
     * @request GET:/loads/{id}/bids
     * @secure
     */
    listLoadBids: (
      id: string,
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageBid>>;
    /**
     * No description
     *
     * @tags bids
     * @name PlaceBid
     * @summary Places a bid, replacing the org's active one.
     * @request POST:/loads/{id}/bids
     * @secure
     */
    placeBid: (
      id: string,
      data: BidInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Bid>>;
    /**
     * No description
     *
     * @tags bids
     * @name ListPlacedBids
     * @summary The bids that the caller's org has placed, newest first.
     * @request GET:/me/bids
     * @secure
     */
    listPlacedBids: (
      query?: {
        /** True for the active bids, false for the others. */
        isActive?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PagePlacedBid>>;
  };
  billing: {
    /**
     * No description
     *
     * @tags billing
     * @name GetBillingProfile
     * @request GET:/billing-profile
     * @secure
     */
    getBillingProfile: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<BillingProfile>>;
    /**
     * No description
     *
     * @tags billing
     * @name SetBillingProfile
     * @summary Replaces the org's GST setting and billing address. Invoices already submitted keep their GST.
     * @request PUT:/billing-profile
     * @secure
     */
    setBillingProfile: (
      data: BillingProfileInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<BillingProfile>>;
  };
  yards: {
    /**
     * No description
     *
     * @tags yards
     * @name GetBlockMap
     * @summary A block with every container in it.
     * @request GET:/blocks/{id}
     * @secure
     */
    getBlockMap: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<BlockMap>>;
    /**
     * No description
     *
     * @tags yards
     * @name UpdateBlock
     * @summary Replaces a block's settings, provided that every container in it still fits.
     * @request PUT:/blocks/{id}
     * @secure
     */
    updateBlock: (
      id: string,
      data: BlockInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Block>>;
    /**
     * No description
     *
     * @tags yards
     * @name RemoveBlock
     * @summary Removes an empty block.
     * @request DELETE:/blocks/{id}
     * @secure
     */
    removeBlock: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags yards
     * @name SearchYards
     * @request GET:/yard-directory
     * @secure
     */
    searchYards: (
      query?: {
        /** Part of a yard's name, or the start of its city's. */
        search?: string;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageYardListing>>;
    /**
     * No description
     *
     * @tags yards
     * @name ListYards
     * @summary The caller's org's yards.
     * @request GET:/yards
     * @secure
     */
    listYards: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageYard>>;
    /**
     * No description
     *
     * @tags yards
     * @name CreateYard
     * @request POST:/yards
     * @secure
     */
    createYard: (
      data: YardInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Yard>>;
    /**
     * No description
     *
     * @tags yards
     * @name GetYard
     * @request GET:/yards/{id}
     * @secure
     */
    getYard: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Yard>>;
    /**
     * No description
     *
     * @tags yards
     * @name UpdateYard
     * @summary Replaces a yard's settings. Appointments already booked stand.
     * @request PUT:/yards/{id}
     * @secure
     */
    updateYard: (
      id: string,
      data: YardInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Yard>>;
    /**
     * No description
     *
     * @tags yards
     * @name CreateBlock
     * @request POST:/yards/{id}/blocks
     * @secure
     */
    createBlock: (
      id: string,
      data: BlockInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Block>>;
    /**
     * No description
     *
     * @tags yards
     * @name GetYardInsights
     * @request GET:/yards/{id}/insights
     * @secure
     */
    getYardInsights: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<YardInsights>>;
  };
  cities: {
    /**
     * No description
     *
     * @tags cities
     * @name SearchCities
     * @summary Finds places by name, ports and large cities first.
     * @request GET:/cities
     * @secure
     */
    searchCities: (
      query?: {
        /** A name, an old name or a UN/LOCODE, in Latin or Devanagari script. At most 120 characters. */
        search?: string;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageCity>>;
  };
  brokers: {
    /**
     * No description
     *
     * @tags brokers
     * @name ListClients
     * @request GET:/clients
     * @secure
     */
    listClients: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageBrokerClient>>;
    /**
     * No description
     *
     * @tags brokers
     * @name CreateClient
     * @request POST:/clients
     * @secure
     */
    createClient: (
      data: BrokerClientInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<BrokerClient>>;
    /**
     * No description
     *
     * @tags brokers
     * @name UpdateClient
     * @request PUT:/clients/{id}
     * @secure
     */
    updateClient: (
      id: string,
      data: BrokerClientInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<BrokerClient>>;
    /**
     * No description
     *
     * @tags brokers
     * @name RemoveClient
     * @summary Removes a client who has no trucks attached. Past commissions keep the record.
     * @request DELETE:/clients/{id}
     * @secure
     */
    removeClient: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags brokers
     * @name ListCommissions
     * @summary The broker's commissions on trips that are not cancelled, newest first.
     * @request GET:/commissions
     * @secure
     */
    listCommissions: (
      query?: {
        /** @format uuid */
        clientId?: string;
        /** @format uuid */
        tripId?: string;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageCommission>>;
    /**
     * No description
     *
     * @tags brokers
     * @name MarkCommissionReceived
     * @summary Records that the client has paid the commission on a closed trip.
     * @request POST:/trips/{id}/commission-receipt
     * @secure
     */
    markCommissionReceived: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
  };
  containers: {
    /**
     * No description
     *
     * @tags containers
     * @name GetContainer
     * @request GET:/containers/{id}
     * @secure
     */
    getContainer: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name UpdateContainer
     * @summary Corrects a container's details, provided that it still fits where it stands.
     * @request PUT:/containers/{id}
     * @secure
     */
    updateContainer: (
      id: string,
      data: ContainerDetails,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name ListContainerEvents
     * @summary The visit's history, newest first.
     * @request GET:/containers/{id}/events
     * @secure
     */
    listContainerEvents: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageContainerEvent>>;
    /**
     * No description
     *
     * @tags containers
     * @name SetExamination
     * @request PUT:/containers/{id}/examination
     * @secure
     */
    setExamination: (
      id: string,
      data: ExaminationInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name TakeOutContainer
     * @summary Records a container's departure without a gate appointment.
     * @request POST:/containers/{id}/gate-out
     * @secure
     */
    takeOutContainer: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name SetHold
     * @summary Keeps a container from leaving.
     * @request PUT:/containers/{id}/hold
     * @secure
     */
    setHold: (
      id: string,
      data: HoldInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name ReleaseHold
     * @request DELETE:/containers/{id}/hold
     * @secure
     */
    releaseHold: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name PlanRetrieval
     * @summary The moves that uncover a container, in order. It is empty when nothing stands on it.
     * @request GET:/containers/{id}/retrieval-moves
     * @secure
     */
    planRetrieval: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageRetrievalMove>>;
    /**
     * No description
     *
     * @tags containers
     * @name PlaceContainer
     * @summary Places a container, or moves it from its slot.
     * @request PUT:/containers/{id}/slot
     * @secure
     */
    placeContainer: (
      id: string,
      data: SlotInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
    /**
     * No description
     *
     * @tags containers
     * @name SuggestSlots
     * @summary `lowest_tier` first, then `min_rehandles` where the yard's replay shows a gain and its slot differs. With no free slot for the container's size, the answer is 409 `yard_full`.
     * @request GET:/containers/{id}/slot-suggestions
     * @secure
     */
    suggestSlots: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageSlotSuggestion>>;
    /**
     * No description
     *
     * @tags containers
     * @name ExportContainers
     * @summary The same list as CSV, in the columns that the stock import reads. Times are India's.
     * @request GET:/yards/{id}/container-export
     * @secure
     */
    exportContainers: (
      id: string,
      query?: {
        /** Any part of the number, such as its last digits. */
        search?: string;
        /**
         * Also lists the containers that left within this many days.
         * @format int64
         */
        leftWithinDays?: number;
        /** @format uuid */
        blockId?: string;
        isPlaced?: boolean;
        isHeld?: boolean;
        customer?: string;
        shippingLine?: string;
        cargoType?: string;
        examination?: "none" | "pending" | "done";
        /**
         * In the yard for at least this many days.
         * @format int64
         */
        minDays?: number;
        /**
         * In the yard for less than this many days.
         * @format int64
         */
        maxDays?: number;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<AccountNumber>>;
    /**
     * No description
     *
     * @tags containers
     * @name ListContainers
     * @summary The containers in a yard, newest first.
     * @request GET:/yards/{id}/containers
     * @secure
     */
    listContainers: (
      id: string,
      query?: {
        /** Any part of the number, such as its last digits. */
        search?: string;
        /**
         * Also lists the containers that left within this many days.
         * @format int64
         */
        leftWithinDays?: number;
        /** @format uuid */
        blockId?: string;
        isPlaced?: boolean;
        isHeld?: boolean;
        customer?: string;
        shippingLine?: string;
        cargoType?: string;
        examination?: "none" | "pending" | "done";
        /**
         * In the yard for at least this many days.
         * @format int64
         */
        minDays?: number;
        /**
         * In the yard for less than this many days.
         * @format int64
         */
        maxDays?: number;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageContainer>>;
    /**
     * No description
     *
     * @tags containers
     * @name CreateContainer
     * @summary Records a container's arrival without a gate appointment.
     * @request POST:/yards/{id}/containers
     * @secure
     */
    createContainer: (
      id: string,
      data: ContainerInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Container>>;
  };
  contracts: {
    /**
     * No description
     *
     * @tags contracts
     * @name ListContracts
     * @summary The contracts of the caller's org, newest first.
     * @request GET:/contracts
     * @secure
     */
    listContracts: (
      query?: {
        status?: ContractStatus;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageContract>>;
    /**
     * No description
     *
     * @tags contracts
     * @name ProposeContract
     * @summary Proposes a contract, which the other org accepts or declines.
     * @request POST:/contracts
     * @secure
     */
    proposeContract: (
      data: ContractInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Contract>>;
    /**
     * No description
     *
     * @tags contracts
     * @name GetContract
     * @request GET:/contracts/{id}
     * @secure
     */
    getContract: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Contract>>;
    /**
     * No description
     *
     * @tags contracts
     * @name AcceptContract
     * @request POST:/contracts/{id}/accept
     * @secure
     */
    acceptContract: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Contract>>;
    /**
     * No description
     *
     * @tags contracts
     * @name DeclineContract
     * @request POST:/contracts/{id}/decline
     * @secure
     */
    declineContract: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Contract>>;
    /**
     * No description
     *
     * @tags contracts
     * @name EndContract
     * @summary Ends an active contract, or withdraws the caller's proposal. Trips already booked keep their rate.
     * @request POST:/contracts/{id}/end
     * @secure
     */
    endContract: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Contract>>;
  };
  drivers: {
    /**
     * No description
     *
     * @tags drivers
     * @name ListDrivers
     * @request GET:/drivers
     * @secure
     */
    listDrivers: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageDriver>>;
    /**
     * No description
     *
     * @tags drivers
     * @name CreateDriver
     * @summary Adds a driver and invites the holder of the mobile number.
     * @request POST:/drivers
     * @secure
     */
    createDriver: (
      data: DriverInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Driver>>;
    /**
     * No description
     *
     * @tags drivers
     * @name UpdateDriver
     * @summary Updates a driver, and renews the invitation of one who has not accepted it.
     * @request PUT:/drivers/{id}
     * @secure
     */
    updateDriver: (
      id: string,
      data: DriverUpdate,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Driver>>;
    /**
     * No description
     *
     * @tags drivers
     * @name RemoveDriver
     * @summary Removes a driver from the fleet. Past trips keep the record.
     * @request DELETE:/drivers/{id}
     * @secure
     */
    removeDriver: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags drivers
     * @name EnrolDriverFace
     * @request PUT:/drivers/{id}/face
     * @secure
     */
    enrolDriverFace: (
      id: string,
      data: FaceInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<EnrolledFace>>;
    /**
     * No description
     *
     * @tags drivers
     * @name RemoveDriverFace
     * @request DELETE:/drivers/{id}/face
     * @secure
     */
    removeDriverFace: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<EnrolledFace>>;
    /**
     * No description
     *
     * @tags drivers
     * @name GetOwnFace
     * @summary The photo that the caller or one of the caller's fleets enrolled last.
     * @request GET:/me/face
     * @secure
     */
    getOwnFace: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<EnrolledFace>>;
    /**
     * No description
     *
     * @tags drivers
     * @name EnrolOwnFace
     * @summary Enrols the caller's face with every fleet that the caller drives for.
     * @request PUT:/me/face
     * @secure
     */
    enrolOwnFace: (
      data: FaceInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<EnrolledFace>>;
    /**
     * No description
     *
     * @tags drivers
     * @name RemoveOwnFace
     * @request DELETE:/me/face
     * @secure
     */
    removeOwnFace: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<EnrolledFace>>;
  };
  fleets: {
    /**
     * No description
     *
     * @tags fleets
     * @name ListFleetPosts
     * @summary The trailers on offer, newest first.
     * @request GET:/fleets
     * @secure
     */
    listFleetPosts: (
      query?: {
        /** Where the trailer is. */
        cityId?: CityId;
        /**
         * Widens `cityId` to the places within this distance.
         * @format int32
         */
        radiusKm?: number;
        /** Keeps the posts with a preferred lane that ends here, and those with no preference. */
        destinationCityId?: CityId;
        /** Length in feet: 20, 40 or 45. */
        containerSize?: ContainerSize;
        /** @format date */
        availableBy?: string;
        /** Keeps the posts that ask at most this, and those that name no rate. */
        maxRatePerKm?: Paise;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageFleetPost>>;
    /**
     * No description
     *
     * @tags fleets
     * @name CreateFleetPost
     * @summary Offers a trailer, and alerts the shippers whose loads match it. A vehicle has one available post at a time.
     * @request POST:/fleets
     * @secure
     */
    createFleetPost: (
      data: FleetPostInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<FleetPost>>;
    /**
     * No description
     *
     * @tags fleets
     * @name GetFleetPost
     * @request GET:/fleets/{id}
     * @secure
     */
    getFleetPost: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<FleetPost>>;
    /**
     * No description
     *
     * @tags fleets
     * @name WithdrawFleetPost
     * @request POST:/fleets/{id}/withdraw
     * @secure
     */
    withdrawFleetPost: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<FleetPost>>;
    /**
     * No description
     *
     * @tags fleets
     * @name ListOwnFleetPosts
     * @summary The posts of the caller's org that are not withdrawn, newest first.
     * @request GET:/me/fleets
     * @secure
     */
    listOwnFleetPosts: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageFleetPost>>;
  };
  matches: {
    /**
     * No description
     *
     * @tags matches
     * @name ListMatchingLoads
     * @summary The ten best loads for one of the caller's fleet posts.
     * @request GET:/fleets/{id}/matches
     * @secure
     */
    listMatchingLoads: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageLoadMatch>>;
    /**
     * No description
     *
     * @tags matches
     * @name GetLaneRate
     * @request GET:/lane-rate
     * @secure
     */
    getLaneRate: (
      query: {
        /** The id of a place from `GET /cities`. */
        originCityId: CityId;
        /** The id of a place from `GET /cities`. */
        destinationCityId: CityId;
        /** Length in feet: 20, 40 or 45. */
        containerSize: ContainerSize;
        containerType: ContainerType;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<LaneRate>>;
    /**
     * No description
     *
     * @tags matches
     * @name InviteFleet
     * @summary Invites the org of a fleet post to bid on or book the caller's load. An org is told once for each load.
     * @request POST:/loads/{id}/invitations
     * @secure
     */
    inviteFleet: (
      id: string,
      data: BidInvitationInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags matches
     * @name ListMatchingFleets
     * @summary The ten best trailers for a load. For its poster only, since the scores reveal bids.
     * @request GET:/loads/{id}/matches
     * @secure
     */
    listMatchingFleets: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageFleetMatch>>;
    /**
     * No description
     *
     * @tags matches
     * @name ListReuseOptions
     * @summary For the caller's import, the exports that could take its empty container; for an export, the imports that could supply one. They have the same line, size and type, within 100 km and before the empty is due back.
     * @request GET:/loads/{id}/reuse-options
     * @secure
     */
    listReuseOptions: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageReuseOption>>;
    /**
     * No description
     *
     * @tags matches
     * @name ListOwnMatches
     * @summary The loads near the caller's five newest fleet posts, each once with its best score.
     * @request GET:/me/matches
     * @secure
     */
    listOwnMatches: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageLoadMatch>>;
    /**
     * No description
     *
     * @tags matches
     * @name ListSavedLanes
     * @request GET:/saved-lanes
     * @secure
     */
    listSavedLanes: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageSavedLane>>;
    /**
     * No description
     *
     * @tags matches
     * @name SaveLane
     * @summary Saves a lane, up to 20, and returns all of the caller's.
     * @request POST:/saved-lanes
     * @secure
     */
    saveLane: (
      data: SavedLaneInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageSavedLane>>;
    /**
     * No description
     *
     * @tags matches
     * @name RemoveSavedLane
     * @request DELETE:/saved-lanes/{id}
     * @secure
     */
    removeSavedLane: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags matches
     * @name ListReturnLoads
     * @summary For a trip under way, up to ten loads that start within 150 km of its destination in the three days from its arrival and fit its truck, by empty kilometres saved.
     * @request GET:/trips/{id}/return-loads
     * @secure
     */
    listReturnLoads: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageReturnLoad>>;
  };
  system: {
    /**
     * No description
     *
     * @tags system
     * @name CheckHealth
     * @summary Answers while the process is up.
     * @request GET:/health
     * @secure
     */
    checkHealth: (params?: RequestParams) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags system
     * @name CheckReadiness
     * @summary Answers while the database does.
     * @request GET:/ready
     * @secure
     */
    checkReadiness: (params?: RequestParams) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags system
     * @name OpenSocket
     * @summary Opens a WebSocket that receives `{ type, data }` events for the caller and the caller's org.
     * @request GET:/ws
     * @secure
     */
    openSocket: (params?: RequestParams) => Promise<AxiosResponse<any>>;
  };
  home: {
    /**
     * No description
     *
     * @tags home
     * @name GetHome
     * @request GET:/home
     * @secure
     */
    getHome: (params?: RequestParams) => Promise<AxiosResponse<Home>>;
  };
  invitations: {
    /**
     * No description
     *
     * @tags invitations
     * @name ListInvitations
     * @summary The open invitations to the caller's number.
     * @request GET:/invitations
     * @secure
     */
    listInvitations: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageInvitation>>;
    /**
     * No description
     *
     * @tags invitations
     * @name InviteStaff
     * @summary Invites a mobile number to join the caller's org.
     * @request POST:/invitations
     * @secure
     */
    inviteStaff: (
      data: StaffInvitationInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags invitations
     * @name AcceptInvitation
     * @summary Joins the org or starts driving for it, and returns the caller with the new roles.
     * @request POST:/invitations/{id}/accept
     * @secure
     */
    acceptInvitation: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags invitations
     * @name DeclineInvitation
     * @request POST:/invitations/{id}/decline
     * @secure
     */
    declineInvitation: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
  };
  payments: {
    /**
     * No description
     *
     * @tags payments
     * @name PayInvoice
     * @summary Pays an approved invoice's balance, or part of it. A failure leaves the invoice `approved`.
     * @request POST:/invoices/{id}/payments
     * @secure
     */
    payInvoice: (
      id: string,
      data: PaymentInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name ListPayments
     * @summary The payments that the caller's org has made or received, newest first.
     * @request GET:/payments
     * @secure
     */
    listPayments: (
      query?: {
        /** @format uuid */
        tripId?: string;
        /** Lists only the transfers that are not yet settled, each by its first payment. */
        isOpen?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PagePayment>>;
    /**
     * No description
     *
     * @tags payments
     * @name GetPayment
     * @request GET:/payments/{id}
     * @secure
     */
    getPayment: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name CancelPayment
     * @summary The payer abandons a transfer that they have not made.
     * @request POST:/payments/{id}/cancel
     * @secure
     */
    cancelPayment: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name ConfirmPayment
     * @summary The payee or an admin confirms that a reported transfer arrived.
     * @request POST:/payments/{id}/confirm
     * @secure
     */
    confirmPayment: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name SubmitBankReference
     * @summary The payer reports the transfer with its bank reference, which must be unique on each trip.
     * @request POST:/payments/{id}/reference
     * @secure
     */
    submitBankReference: (
      id: string,
      data: BankReferenceInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name RejectPayment
     * @summary The payee or an admin reports that the transfer did not arrive.
     * @request POST:/payments/{id}/reject
     * @secure
     */
    rejectPayment: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name GetPayoutAccount
     * @request GET:/payout-account
     * @secure
     */
    getPayoutAccount: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PayoutSettings>>;
    /**
     * No description
     *
     * @tags payments
     * @name SetPayoutAccount
     * @request PUT:/payout-account
     * @secure
     */
    setPayoutAccount: (
      data: PayoutAccountInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PayoutSettings>>;
    /**
     * No description
     *
     * @tags payments
     * @name RequestPayoutCode
     * @summary Sends the owner the code that a change of payout account needs.
     * @request POST:/payout-account/code
     * @secure
     */
    requestPayoutCode: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags payments
     * @name PayInvoices
     * @summary Pays the balances of several invoices with one transfer, and returns the first of its payments.
     * @request POST:/transfers
     * @secure
     */
    payInvoices: (
      data: TransferInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name PayAdvance
     * @summary Pays the trip's advance, or part of it.
     * @request POST:/trips/{id}/payments
     * @secure
     */
    payAdvance: (
      id: string,
      data: PaymentInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
    /**
     * No description
     *
     * @tags payments
     * @name PayRefund
     * @summary Returns to the shipper what it paid on a cancelled trip, or paid beyond the invoice; or part of that.
     * @request POST:/trips/{id}/refunds
     * @secure
     */
    payRefund: (
      id: string,
      data: PaymentInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Payment>>;
  };
  imports: {
    /**
     * No description
     *
     * @tags imports
     * @name ImportLoads
     * @summary Posts loads from a CSV or XLSX file. A row that an earlier import posted is skipped.
     * @request POST:/load-imports
     * @secure
     */
    importLoads: (
      data: FileForm,
      query?: {
        /** Reports what the import would do, problems included, and stores nothing. */
        isPreview?: boolean;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<ImportReport>>;
    /**
     * No description
     *
     * @tags imports
     * @name ImportVehicles
     * @summary Adds vehicles from a CSV or XLSX file. A plate that the fleet already has is skipped.
     * @request POST:/vehicle-imports
     * @secure
     */
    importVehicles: (
      data: FileForm,
      query?: {
        /** Reports what the import would do, problems included, and stores nothing. */
        isPreview?: boolean;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<ImportReport>>;
    /**
     * No description
     *
     * @tags imports
     * @name ImportStock
     * @summary Adds a yard's opening stock, and any past visits, from a CSV or XLSX file. A container that is in the yard, or a visit with the same gate-in time, is skipped.
     * @request POST:/yards/{id}/stock-imports
     * @secure
     */
    importStock: (
      id: string,
      data: FileForm,
      query?: {
        /** Reports what the import would do, problems included, and stores nothing. */
        isPreview?: boolean;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<ImportReport>>;
  };
  loads: {
    /**
     * No description
     *
     * @tags loads
     * @name ListLoads
     * @summary The marketplace: loads with containers on offer, newest first.
     * @request GET:/loads
     * @secure
     */
    listLoads: (
      query?: {
        /** The id of a place from `GET /cities`. */
        originCityId?: CityId;
        /** The id of a place from `GET /cities`. */
        destinationCityId?: CityId;
        /**
         * Widens both cities to the places within this distance.
         * @format int32
         */
        radiusKm?: number;
        /** Length in feet: 20, 40 or 45. */
        containerSize?: ContainerSize;
        /** @format date */
        pickupFrom?: string;
        /** @format date */
        pickupTo?: string;
        /** An amount in paise, from 0 to ₹10 crore. */
        minPrice?: Paise;
        /** An amount in paise, from 0 to ₹10 crore. */
        maxPrice?: Paise;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageLoadSummary>>;
    /**
     * No description
     *
     * @tags loads
     * @name CreateLoad
     * @summary Posts a load. With `contractId` it is booked at once at the contract's rate, and is never listed.
     * @request POST:/loads
     * @secure
     */
    createLoad: (
      data: LoadInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Load>>;
    /**
     * No description
     *
     * @tags loads
     * @name GetLoad
     * @request GET:/loads/{id}
     * @secure
     */
    getLoad: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Load>>;
    /**
     * No description
     *
     * @tags loads
     * @name UpdateLoad
     * @summary Replaces a listed load's terms. A change to anything but the price withdraws its bids.
     * @request PUT:/loads/{id}
     * @secure
     */
    updateLoad: (
      id: string,
      data: LoadInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Load>>;
    /**
     * No description
     *
     * @tags loads
     * @name CancelLoad
     * @summary Takes the unbooked containers off the market. Trips already booked continue.
     * @request POST:/loads/{id}/cancel
     * @secure
     */
    cancelLoad: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Load>>;
    /**
     * No description
     *
     * @tags loads
     * @name ListPostedLoads
     * @summary The loads that the caller's org has posted, newest first.
     * @request GET:/me/loads
     * @secure
     */
    listPostedLoads: (
      query?: {
        /** True for the loads on offer, false for the others. */
        isListed?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PagePostedLoad>>;
  };
  users: {
    /**
     * No description
     *
     * @tags users
     * @name GetCurrentUser
     * @request GET:/me
     * @secure
     */
    getCurrentUser: (params?: RequestParams) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags users
     * @name UpdateCurrentUser
     * @summary Changes the fields that are given.
     * @request PATCH:/me
     * @secure
     */
    updateCurrentUser: (
      data: UserUpdate,
      params?: RequestParams,
    ) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags users
     * @name PreviewDeletion
     * @summary What deleting the caller's account would leave behind.
     * @request GET:/me/deletion
     * @secure
     */
    previewDeletion: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<DeletionPreview>>;
    /**
     * No description
     *
     * @tags users
     * @name RequestDeletion
     * @summary Hides the account, takes its roles away, stops its messages and signs out its other devices.
     * @request POST:/me/deletion
     * @secure
     */
    requestDeletion: (
      data: DeletionRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags users
     * @name RestoreAccount
     * @summary Restores the account. Offers that were withdrawn stay so.
     * @request DELETE:/me/deletion
     * @secure
     */
    restoreAccount: (params?: RequestParams) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags users
     * @name ConfirmEmail
     * @summary Sets the caller's email address, given the code sent to it.
     * @request PUT:/me/email
     * @secure
     */
    confirmEmail: (
      data: EmailConfirmation,
      params?: RequestParams,
    ) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags users
     * @name RequestEmailCode
     * @summary Sends a confirmation code to an email address.
     * @request POST:/me/email/code
     * @secure
     */
    requestEmailCode: (
      data: EmailCodeRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags users
     * @name ExportData
     * @summary The caller's own records as one JSON file, with the org's if the caller is its owner.
     * @request GET:/me/export
     * @secure
     */
    exportData: (params?: RequestParams) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags users
     * @name ChangePhone
     * @summary Moves the account and its driver records to a new number, signs out the other devices, and tells the old number.
     * @request PUT:/me/phone
     * @secure
     */
    changePhone: (
      data: PhoneChange,
      params?: RequestParams,
    ) => Promise<AxiosResponse<User>>;
    /**
     * No description
     *
     * @tags users
     * @name RequestPhoneCode
     * @summary Sends a code to the number that the caller wants to move to.
     * @request POST:/me/phone/code
     * @secure
     */
    requestPhoneCode: (
      data: PhoneCodeRequest,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags users
     * @name ListSessions
     * @summary The caller's sessions, newest first.
     * @request GET:/me/sessions
     * @secure
     */
    listSessions: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageSignedInDevice>>;
    /**
     * No description
     *
     * @tags users
     * @name EndSession
     * @request DELETE:/me/sessions/{id}
     * @secure
     */
    endSession: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
  };
  orgs: {
    /**
     * No description
     *
     * @tags orgs
     * @name UpdateOrg
     * @summary Replaces the org's name, tax ID and documents, and sends it for verification. A verified org stays so unless its name or tax ID changes.
     * @request PUT:/me/org
     * @secure
     */
    updateOrg: (
      data: OrgUpdate,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Org>>;
    /**
     * No description
     *
     * @tags orgs
     * @name CreateOrg
     * @summary Creates an org with the caller as its owner.
     * @request POST:/orgs
     * @secure
     */
    createOrg: (
      data: OrgInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Org>>;
    /**
     * No description
     *
     * @tags orgs
     * @name GetTeam
     * @request GET:/team
     * @secure
     */
    getTeam: (params?: RequestParams) => Promise<AxiosResponse<Team>>;
    /**
     * No description
     *
     * @tags orgs
     * @name CancelInvitation
     * @request DELETE:/team/invitations/{id}
     * @secure
     */
    cancelInvitation: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags orgs
     * @name SetMemberRoles
     * @request PUT:/team/members/{id}
     * @secure
     */
    setMemberRoles: (
      id: string,
      data: MemberRoles,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags orgs
     * @name RemoveMember
     * @request DELETE:/team/members/{id}
     * @secure
     */
    removeMember: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
  };
  notifications: {
    /**
     * No description
     *
     * @tags notifications
     * @name ListNotifications
     * @summary The caller's alerts, newest first.
     * @request GET:/notifications
     * @secure
     */
    listNotifications: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageNotification>>;
    /**
     * No description
     *
     * @tags notifications
     * @name MarkRead
     * @request POST:/notifications/read
     * @secure
     */
    markRead: (
      data: ReadReceipt,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags notifications
     * @name CountUnread
     * @request GET:/notifications/unread-count
     * @secure
     */
    countUnread: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<UnreadCount>>;
  };
  shareLinks: {
    /**
     * No description
     *
     * @tags shareLinks
     * @name OpenSharedTrip
     * @summary The consignee's page: status, ETA and last town, with no prices, names or phone numbers.
     * @request GET:/share/{token}
     * @secure
     */
    openSharedTrip: (
      token: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
    /**
     * No description
     *
     * @tags shareLinks
     * @name GetShareLink
     * @request GET:/trips/{id}/share-link
     * @secure
     */
    getShareLink: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TripSharing>>;
    /**
     * No description
     *
     * @tags shareLinks
     * @name CreateShareLink
     * @summary Shares the trip for 7 days from now. A link that is still valid keeps its URL.
     * @request POST:/trips/{id}/share-link
     * @secure
     */
    createShareLink: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TripSharing>>;
    /**
     * No description
     *
     * @tags shareLinks
     * @name RevokeShareLink
     * @request DELETE:/trips/{id}/share-link
     * @secure
     */
    revokeShareLink: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TripSharing>>;
  };
  shipments: {
    /**
     * No description
     *
     * @tags shipments
     * @name ListTrackSubscriptions
     * @summary The caller's watch list in one page, most urgent first: by the last free day once a container has landed, and by the ETA until then. A returned container stays at the end for a week.
     * @request GET:/track/subscriptions
     * @secure
     */
    listTrackSubscriptions: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageShipmentSummary>>;
    /**
     * No description
     *
     * @tags shipments
     * @name CreateTrackSubscription
     * @summary Subscribes to the container's present shipment, or changes the free days of that subscription. Repeating it changes nothing. For a bill of lading it returns the first container's subscription.
     * @request POST:/track/subscriptions
     * @secure
     */
    createTrackSubscription: (
      data: TrackSubscriptionInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<ShipmentSummary>>;
    /**
     * No description
     *
     * @tags shipments
     * @name DeleteTrackSubscription
     * @request DELETE:/track/subscriptions/{id}
     * @secure
     */
    deleteTrackSubscription: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags shipments
     * @name GetTracking
     * @summary Tracks a container, or all the containers of a bill of lading. A slow feed is given 4 seconds; after that, and when it refuses, the stored events are returned with `feedStatus` `unavailable`.
     * @request GET:/track/{containerNo}
     * @secure
     */
    getTracking: (
      containerNo: string,
      query?: {
        /** The carrier to ask. By default the one that last reported on it, or that its prefix suggests. */
        carrierId?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<Tracking>>;
  };
  trips: {
    /**
     * No description
     *
     * @tags trips
     * @name ListTrips
     * @summary The caller's trips, newest first.
     * @request GET:/trips
     * @secure
     */
    listTrips: (
      query?: {
        /** The caller's part in the trips; any, by default. */
        side?: "shipper" | "provider" | "driver";
        phase?: "active" | "in_transit" | "delivered" | "finished";
        /** @format uuid */
        loadId?: string;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageTripSummary>>;
    /**
     * No description
     *
     * @tags trips
     * @name GetTrip
     * @request GET:/trips/{id}
     * @secure
     */
    getTrip: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name CancelTrip
     * @summary Cancels a trip: either party before `loaded`, and only an admin from then until delivery.
     * @request POST:/trips/{id}/cancel
     * @secure
     */
    cancelTrip: (
      id: string,
      data: Cancellation,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name UpdateTripDocuments
     * @summary Replaces the trip's container, seal, lorry receipt and e-way bill numbers. Either party or the driver may.
     * @request PUT:/trips/{id}/documents
     * @secure
     */
    updateTripDocuments: (
      id: string,
      data: TripDocuments,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name RecordStep
     * @summary Moves a trip one step forward. A step that it has already reached succeeds and changes nothing.
     * @request POST:/trips/{id}/events
     * @secure
     */
    recordStep: (
      id: string,
      data: StepInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name RecordExpense
     * @request POST:/trips/{id}/expenses
     * @secure
     */
    recordExpense: (
      id: string,
      data: TripExpenseInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<TripExpense>>;
    /**
     * No description
     *
     * @tags trips
     * @name AssignLeg
     * @summary Assigns or replaces the vehicle and driver of a road leg. One that is on another trip is allowed.
     * @request PUT:/trips/{id}/legs/{seq}/assignment
     * @secure
     */
    assignLeg: (
      id: string,
      seq: number,
      data: Assignment,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name RecordLegStep
     * @summary Starts the current leg, or completes it with a hand-over to the next.
     * @request POST:/trips/{id}/legs/{seq}/events
     * @secure
     */
    recordLegStep: (
      id: string,
      seq: number,
      data: LegStepInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name SetLegReference
     * @summary Sets or clears the reference of a rail or sea leg.
     * @request PUT:/trips/{id}/legs/{seq}/reference
     * @secure
     */
    setLegReference: (
      id: string,
      seq: number,
      data: LegReferenceInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name ConfirmLoading
     * @summary The shipper confirms that the container is loaded, which makes the advance due.
     * @request POST:/trips/{id}/loading-confirmation
     * @secure
     */
    confirmLoading: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name CreatePod
     * @summary Stores a POD, from the driver or the provider's office. Sending the same one again returns the first.
     * @request POST:/trips/{id}/pod
     * @secure
     */
    createPod: (
      id: string,
      data: PodInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Pod>>;
    /**
     * No description
     *
     * @tags trips
     * @name ReinstateTrip
     * @summary Returns a cancelled trip to the furthest step recorded on it, short of delivery. Its container must not have been booked again.
     * @request POST:/trips/{id}/reinstate
     * @secure
     */
    reinstateTrip: (
      id: string,
      data: Reinstatement,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
    /**
     * No description
     *
     * @tags trips
     * @name RecordReport
     * @summary Logs an arrival at the destination or a delay. The status does not change.
     * @request POST:/trips/{id}/reports
     * @secure
     */
    recordReport: (
      id: string,
      data: ReportInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trip>>;
  };
  positions: {
    /**
     * No description
     *
     * @tags positions
     * @name ReportLocationPermission
     * @summary The driver's phone reports whether it may share its location. If not, the trip shows "Not tracking".
     * @request PUT:/trips/{id}/location-permission
     * @secure
     */
    reportLocationPermission: (
      id: string,
      data: LocationPermission,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags positions
     * @name GetTrail
     * @summary The way that the truck has come.
     * @request GET:/trips/{id}/positions
     * @secure
     */
    getTrail: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Trail>>;
    /**
     * No description
     *
     * @tags positions
     * @name RecordPositions
     * @summary Stores a driver's positions. A bad point is discarded without failing the batch.
     * @request POST:/trips/{id}/positions
     * @secure
     */
    recordPositions: (
      id: string,
      data: PositionBatch,
      params?: RequestParams,
    ) => Promise<AxiosResponse<PositionReceipt>>;
  };
  papers: {
    /**
     * No description
     *
     * @tags papers
     * @name DownloadPaper
     * @summary One of the trip's papers as a PDF. A driver gets the two that show no prices.
     * @request GET:/trips/{id}/papers/{paper}
     * @secure
     */
    downloadPaper: (
      id: string,
      paper: "booking-confirmation" | "lorry-receipt" | "pod",
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
  };
  wallet: {
    /**
     * No description
     *
     * @tags wallet
     * @name SendDueReminder
     * @summary Reminds the other party of what it owes on the trip, at most once a day.
     * @request POST:/trips/{id}/payment-reminders
     * @secure
     */
    sendDueReminder: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
    /**
     * No description
     *
     * @tags wallet
     * @name GetWallet
     * @summary What the caller's org has to receive and to pay.
     * @request GET:/wallet
     * @secure
     */
    getWallet: (params?: RequestParams) => Promise<AxiosResponse<Wallet>>;
    /**
     * No description
     *
     * @tags wallet
     * @name ListDues
     * @summary The trips on which money is due, earliest booked first.
     * @request GET:/wallet/dues
     * @secure
     */
    listDues: (
      query?: {
        /** @format uuid */
        counterpartyId?: string;
        /** True for the dues to receive, false for those to pay; both by default. */
        isReceivable?: boolean;
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageDue>>;
    /**
     * No description
     *
     * @tags wallet
     * @name GetWalletInsights
     * @request GET:/wallet/insights
     * @secure
     */
    getWalletInsights: (
      params?: RequestParams,
    ) => Promise<AxiosResponse<WalletInsights>>;
    /**
     * No description
     *
     * @tags wallet
     * @name DownloadStatement
     * @summary The period's approved invoices and settled payments as CSV, with a running balance that is positive when the caller's org is owed money.
     * @request GET:/wallet/statement
     * @secure
     */
    downloadStatement: (
      query: {
        /** @format date */
        from: string;
        /**
         * Inclusive.
         * @format date
         */
        to: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
  };
  uploads: {
    /**
     * No description
     *
     * @tags uploads
     * @name CreateUpload
     * @summary Stores a JPEG, PNG, WebP or PDF of at most 10 MiB and 40 megapixels. Images lose their metadata. Sending the same content again returns the same URL.
     * @request POST:/uploads
     * @secure
     */
    createUpload: (
      data: FileForm,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Upload>>;
    /**
     * No description
     *
     * @tags uploads
     * @name DownloadUpload
     * @request GET:/uploads/{id}
     * @secure
     */
    downloadUpload: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<void>>;
  };
  vehicles: {
    /**
     * No description
     *
     * @tags vehicles
     * @name ListVehicles
     * @request GET:/vehicles
     * @secure
     */
    listVehicles: (
      query?: {
        /**
         * Items per page: 1 to 100, 20 by default.
         * @format int64
         */
        limit?: number;
        /**
         * The previous page's `nextCursor`.
         * @format uuid
         */
        cursor?: string;
      },
      params?: RequestParams,
    ) => Promise<AxiosResponse<PageVehicle>>;
    /**
     * No description
     *
     * @tags vehicles
     * @name CreateVehicle
     * @request POST:/vehicles
     * @secure
     */
    createVehicle: (
      data: VehicleInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Vehicle>>;
    /**
     * No description
     *
     * @tags vehicles
     * @name UpdateVehicle
     * @summary Updates a vehicle. While it is on a bid or an active trip, only its driver can change.
     * @request PUT:/vehicles/{id}
     * @secure
     */
    updateVehicle: (
      id: string,
      data: VehicleInput,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Vehicle>>;
    /**
     * No description
     *
     * @tags vehicles
     * @name RemoveVehicle
     * @summary Removes a vehicle from the fleet. Past trips keep the record.
     * @request DELETE:/vehicles/{id}
     * @secure
     */
    removeVehicle: (
      id: string,
      params?: RequestParams,
    ) => Promise<AxiosResponse<Empty>>;
  };
}
