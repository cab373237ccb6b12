use super::value::database_enum;

database_enum!(PaymentKind = "payment_kind" { Advance, Balance, Refund });
database_enum!(PaymentStatus = "payment_status" { Created, Captured, Failed, Refunded });
