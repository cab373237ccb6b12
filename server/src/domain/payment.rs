use super::value::database_enum;

database_enum!(PaymentKind = "payment_kind" { Advance, Balance });
database_enum!(PaymentStatus = "payment_status" { Created, Captured, Failed, Refunded });
