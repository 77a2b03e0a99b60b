// Command tagstead runs and administers the Tagstead server.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/internal/config"
	"tagstead/server/internal/database"
)

type command struct {
	name    string
	summary string
	run     func(ctx context.Context, args []string) error
}

var commands = []command{
	{"serve", "Apply pending migrations and serve the API", runServe},
	{"migrate", "Apply pending migrations", runMigrate},
	{"create-organisation", "Create an organisation and its first supervisor", runCreateOrganisation},
	{"import", "Load assets, people, locations or stock items from CSV or XLSX", runImport},
	{"export", "Write the register, its history or the stock ledger as CSV or XLSX", runExport},
	{"increment-sync-epoch", "Make every device download again after a database restore", runIncrementSyncEpoch},
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err == nil || errors.Is(err, flag.ErrHelp) {
		return
	}
	fmt.Fprintln(os.Stderr, "tagstead:", err)
	if errors.Is(err, errRowsRefused) {
		os.Exit(2)
	}
	os.Exit(1)
}

func runCommand(ctx context.Context, args []string) error {
	var usage strings.Builder
	for _, command := range commands {
		if len(args) > 0 && args[0] == command.name {
			return command.run(ctx, args[1:])
		}
		fmt.Fprintf(&usage, "\n  %-22s%s", command.name, command.summary)
	}
	if len(args) == 1 && slices.Contains([]string{"help", "-h", "--help"}, args[0]) {
		_, err := fmt.Printf("Usage: tagstead <command> [--help]\n%s\n", usage.String())
		return err
	}
	return fmt.Errorf("expected one of these commands:%s", usage.String())
}

// parseFlags parses the arguments of a command that takes no positional arguments.
func parseFlags(flags *flag.FlagSet, args []string) error {
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("%s: unexpected argument %q", flags.Name(), flags.Arg(0))
	}
	return nil
}

// openDatabase connects to DATABASE_URL and applies pending migrations.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.Load[config.Database]()
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, settings.URL)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}
