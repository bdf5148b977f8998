// Command leaklight is the server of the Leaklight app.
package main

import (
	"os"

	"github.com/spf13/cobra"

	"leaklight/server/internal/app"
	"leaklight/server/internal/config"
	"leaklight/server/internal/database"
)

func main() {
	root := &cobra.Command{
		Use:   "leaklight",
		Short: "The server of the Leaklight app",
		Long: "The server of the Leaklight app.\n\n" +
			"Every command needs DATABASE_URL, such as postgres://user:password@localhost:5432/leaklight,\n" +
			"and first applies the pending migrations. docs/deployment.md lists the other variables.",
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(newServeCommand(), newMigrateCommand(), newImportCommand(), newStatusCommand())
	os.Exit(app.ExecuteCommand(root))
}

// invocation is the input of a subcommand.
type invocation struct {
	*cobra.Command
	arguments []string
	config    config.Config
	db        *database.DB
}

// runWithDatabase loads the configuration and opens the migrated database around run.
func runWithDatabase(run func(invocation) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		cfg, err := config.Load(os.Environ())
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), cfg.DatabaseURL)
		if err != nil {
			return err
		}
		defer db.Close()
		return run(invocation{Command: command, arguments: arguments, config: cfg, db: db})
	}
}
