// Command dev runs the server with a stand-in for each external service that is not configured.
package main

import (
	"context"
	"os"

	"github.com/spf13/cobra"

	"leaklight/server/api"
	"leaklight/server/internal/app"
	"leaklight/server/internal/config"
	"leaklight/server/internal/corpus"
	"leaklight/server/internal/database"
	"leaklight/server/internal/devdb"
)

const (
	// sampleSchemaName keeps sample ranges away from the release binary and from a real source.
	sampleSchemaName = "leaklight_sample"
	// standInRequestsPerMinute is high enough for an end-to-end test run.
	standInRequestsPerMinute = 1000
)

func main() {
	var passwordListPath string
	command := &cobra.Command{
		Use:   "dev",
		Short: "Serve the Leaklight API with stand-ins for the services that are not configured",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return serveWithStandIns(command.Context(), passwordListPath)
		},
	}
	command.Flags().StringVar(&passwordListPath, "password-list", "", "file of leaked passwords, one per line, most frequent first")
	cobra.CheckErr(command.MarkFlagRequired("password-list"))
	os.Exit(app.ExecuteCommand(command))
}

func serveWithStandIns(ctx context.Context, passwordListPath string) error {
	cfg, err := config.Load(append(os.Environ(), "DATABASE_URL="+devdb.GetURL()))
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	dependencies, err := app.NewDependencies(cfg, db, app.NewLogger())
	if err != nil {
		return err
	}

	if dependencies.RangeSource == nil {
		sampleDB, err := openSampleDatabase(ctx)
		if err != nil {
			return err
		}
		defer sampleDB.Close()
		dependencies.RangeStore = corpus.NewStore(sampleDB)
		if dependencies.RangeSource, err = loadSampleRangeSource(passwordListPath); err != nil {
			return err
		}
		dependencies.Logger.Info("using sample ranges", "schema", sampleSchemaName)
	}
	addStandIns(&dependencies)
	return app.Serve(ctx, cfg, dependencies)
}

func openSampleDatabase(ctx context.Context) (*database.DB, error) {
	schemaURL, err := devdb.CreateSchema(ctx, sampleSchemaName)
	if err != nil {
		return nil, err
	}
	return database.Open(ctx, schemaURL)
}

// addStandIns keeps the email rate limits of a real provider, which protect a paid key.
func addStandIns(dependencies *app.Dependencies) {
	dependencies.RateLimits.WaitlistPerClient = standInRequestsPerMinute
	dependencies.RateLimits.EntitlementPerClient = standInRequestsPerMinute
	if dependencies.BreachProvider == nil {
		dependencies.BreachProvider = &sampleBreachProvider{}
		dependencies.RateLimits.EmailOverall = standInRequestsPerMinute
		dependencies.RateLimits.EmailPerClient = standInRequestsPerMinute
		dependencies.Logger.Info("using the sample breach provider")
	}
	for _, platform := range []api.PurchasePlatform{api.PurchasePlatformIos, api.PurchasePlatformAndroid} {
		if dependencies.PurchaseVerifiers[platform] == nil {
			dependencies.PurchaseVerifiers[platform] = fixedVerifier{}
			dependencies.Logger.Info("using the fixed purchase verifier", "platform", platform)
		}
	}
}
