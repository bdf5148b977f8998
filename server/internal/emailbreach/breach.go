package emailbreach

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"time"
)

// Breach is a data breach that contains an email address.
type Breach struct {
	// Name is the stable key of the breach.
	Name string
	// Title is the display name, which the provider can change.
	Title string
	// BreachDate is a calendar date, represented as midnight UTC.
	BreachDate time.Time
	// DataClasses lists the types of exposed data. It is never nil.
	DataClasses []string
}

type breachRecord struct {
	Name        string   `json:"Name"`
	Title       string   `json:"Title"`
	BreachDate  string   `json:"BreachDate"`
	DataClasses []string `json:"DataClasses"`
}

// parseBreaches decodes the body of a 200 response. One invalid record fails
// the whole body, because a partial list would hide a breach. The errors quote
// no part of body, which can echo the address.
func parseBreaches(body []byte) ([]Breach, error) {
	var records []breachRecord
	// JSON null decodes to a nil slice without an error.
	if err := json.Unmarshal(body, &records); err != nil || records == nil {
		return nil, errors.New("body is not a JSON array of breach records")
	}

	breaches := make([]Breach, len(records))
	for index, record := range records {
		if record.Name == "" {
			return nil, fmt.Errorf("record at index %d has no Name", index)
		}
		breachDate, err := time.Parse(time.DateOnly, record.BreachDate)
		if err != nil {
			return nil, fmt.Errorf("record at index %d has no BreachDate in YYYY-MM-DD format", index)
		}
		if record.DataClasses == nil {
			record.DataClasses = []string{}
		}
		breaches[index] = Breach{
			Name:        record.Name,
			Title:       cmp.Or(record.Title, record.Name),
			BreachDate:  breachDate,
			DataClasses: record.DataClasses,
		}
	}
	return breaches, nil
}
