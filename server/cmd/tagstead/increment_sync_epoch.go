package main

import (
	"context"
	"flag"

	"tagstead/server/internal/pull"
)

func runIncrementSyncEpoch(ctx context.Context, args []string) error {
	if err := parseFlags(flag.NewFlagSet("increment-sync-epoch", flag.ContinueOnError), args); err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return pull.IncrementEpoch(ctx, pool)
}
