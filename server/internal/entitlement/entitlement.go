// Package entitlement verifies purchases of Pro with the App Store and Google
// Play.
//
// A verifier returns true only when the store confirms a paid purchase, and
// false with a nil error only when the store confirms that it is refunded,
// canceled or unpaid. Every other outcome is an error, which must neither grant
// nor end Pro. No error contains a purchase token or a credential, so callers
// can log every error.
package entitlement

import (
	"errors"

	"leaklight/server/internal/upstream"
)

// ProductID identifies the non-consumable Pro product in both stores.
const ProductID = "pro"

// verificationTimeout bounds all store requests of one verification.
const verificationTimeout = upstream.Timeout

// ErrInvalidToken reports a purchase token that is invalid, or that is for
// another app or product. Any other error is a fault of the server or the store.
var ErrInvalidToken = errors.New("invalid purchase token")
