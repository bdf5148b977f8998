package main

import (
	"context"
	"errors"

	"leaklight/server/internal/entitlement"
)

// fixedVerifier has a token for each answer of a store. README.md lists them.
type fixedVerifier struct{}

func (fixedVerifier) VerifyPurchase(_ context.Context, token string) (isPro bool, err error) {
	switch token {
	case "sample-pro":
		return true, nil
	case "sample-refunded":
		return false, nil
	case "sample-outage":
		return false, errors.New("sample store outage")
	default:
		return false, entitlement.ErrInvalidToken
	}
}
