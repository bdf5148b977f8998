package main

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"time"

	"leaklight/server/internal/emailbreach"
)

const (
	defaultBreachCount = 3
	manyBreachCount    = 300
	// slowResponseDelay exceeds the app's 10-second request timeout.
	slowResponseDelay = 12 * time.Second
	busyRetryAfter    = 2 * time.Second
)

// The 20 brands and 15 industries combine into 300 fictional services.
var (
	sampleBrands = []string{
		"Quillmere", "Brindlewick", "Zephyrloom", "Marrowfen", "Tindervale",
		"Oakwhistle", "Pebblequay", "Larkspindle", "Fernhollow", "Cobaltwren",
		"Mistlegate", "Harrowdale", "Juniperwick", "Velvetmoor", "Saffronhithe",
		"Thistlebay", "Wrenfallow", "Emberquill", "Glimmerford", "Nettlecove",
	}
	sampleIndustries = []string{
		"Photos", "Travel", "Fitness", "Games", "Market", "Forum", "Music", "Jobs",
		"Tickets", "Recipes", "Books", "Rentals", "Delivery", "Learning", "Outfitters",
	}
	sampleDataClasses = [][]string{
		{"Email addresses", "Passwords", "Usernames"},
		{"Dates of birth", "Email addresses", "Names", "Phone numbers", "Physical addresses"},
		{"Email addresses", "Password hints"},
		{"Email addresses"},
		{"Email addresses", "Genders", "IP addresses", "Names", "Partial credit card data", "Passwords", "Purchases"},
	}
)

// sampleBreachProvider has an address for each state of the email screen. README.md lists them.
type sampleBreachProvider struct {
	growingLookupCount atomic.Int64
}

func (p *sampleBreachProvider) ListBreaches(ctx context.Context, address string) ([]emailbreach.Breach, error) {
	switch address {
	case "none@example.com":
		return generateBreaches(0), nil
	case "one@example.com":
		return generateBreaches(1), nil
	case "many@example.com":
		return generateBreaches(manyBreachCount), nil
	case "growing@example.com":
		return generateBreaches(int(p.growingLookupCount.Add(1))), nil
	case "error@example.com":
		return nil, errors.New("sample provider failure")
	case "busy@example.com":
		return nil, &emailbreach.RateLimitError{RetryAfter: busyRetryAfter}
	case "slow@example.com":
		select {
		case <-time.After(slowResponseDelay):
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	}
	return generateBreaches(defaultBreachCount), nil
}

func generateBreaches(breachCount int) []emailbreach.Breach {
	breaches := make([]emailbreach.Breach, breachCount)
	for index := range breaches {
		brandIndex, cycle := index%len(sampleBrands), index/len(sampleBrands)
		brand := sampleBrands[brandIndex]
		industry := sampleIndustries[(brandIndex+cycle)%len(sampleIndustries)]
		breaches[index] = emailbreach.Breach{
			Name:        fmt.Sprintf("%s%s%d", brand, industry, index+1),
			Title:       brand + " " + industry,
			BreachDate:  generateBreachDate(index),
			DataClasses: sampleDataClasses[index%len(sampleDataClasses)],
		}
	}
	return breaches
}

// generateBreachDate scatters dates over 12 years, because a real provider does not sort them.
func generateBreachDate(index int) time.Time {
	const stepDays, spanDays = 2711, 12 * 365
	return time.Date(2013, time.October, 4+index*stepDays%spanDays, 0, 0, 0, 0, time.UTC)
}
