package main

import (
	"fmt"

	"github.com/spf13/cobra"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations and exit",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(command invocation) error {
			_, err := fmt.Fprintln(command.OutOrStdout(), "The database schema is up to date.")
			return err
		}),
	}
}
