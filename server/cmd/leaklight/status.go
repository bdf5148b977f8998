package main

import (
	"io"
	"time"

	"github.com/dustin/go-humanize"
	"github.com/spf13/cobra"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
	"leaklight/server/internal/waitlist"
)

func newStatusCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "status",
		Short: "Print the coverage, size and age of the corpus, and the waitlist count",
		Args:  cobra.NoArgs,
		RunE:  runWithDatabase(runStatus),
	}
}

func runStatus(command invocation) error {
	statistics, err := corpus.NewStore(command.db).GetStatistics(command.Context())
	if err != nil {
		return err
	}
	signupCount, err := waitlist.NewStore(command.db).CountSignups(command.Context())
	if err != nil {
		return err
	}
	printStatistics(command.OutOrStdout(), statistics)
	printLine(command.OutOrStdout(), "Waitlist signups: %d", signupCount)
	return nil
}

func printStatistics(output io.Writer, statistics corpus.Statistics) {
	// Integer division rounds down, so only a complete corpus shows 100%.
	coveragePercent := float64(statistics.RangeCount*10_000/hashrange.PrefixCount) / 100
	printLine(output, "Coverage:         %d of %d ranges (%.2f%%), %d missing",
		statistics.RangeCount, hashrange.PrefixCount, coveragePercent, hashrange.PrefixCount-statistics.RangeCount)
	printLine(output, "Hashes:           %d", statistics.HashCount)
	printLine(output, "Size:             %s", humanize.SIWithDigits(float64(statistics.SizeBytes), 1, "B"))
	if statistics.RangeCount > 0 {
		printLine(output, "Oldest range:     %s", formatAge(statistics.OldestRefreshedAt))
		printLine(output, "Newest range:     %s", formatAge(statistics.NewestRefreshedAt))
		printLine(output, "Stale ranges:     %d", statistics.StaleRangeCount)
	}
}

func formatAge(refreshedAt time.Time) string {
	return "refreshed " + humanize.Time(refreshedAt) + " (" + refreshedAt.UTC().Format(time.RFC3339) + ")"
}
