package main

import (
	"context"
	"flag"
	"fmt"
	"os"

	"tagstead/server/internal/accounts"
	"tagstead/server/internal/organisation"
)

func runCreateOrganisation(ctx context.Context, args []string) error {
	var params organisation.CreateParams
	flags := flag.NewFlagSet("create-organisation", flag.ContinueOnError)
	flags.StringVar(&params.Name, "name", "", "name of the organisation")
	flags.StringVar(&params.TimeZone, "time-zone", "", "IANA time zone in which due dates end, such as Europe/London")
	flags.StringVar(&params.Email, "email", "", "e-mail address of the first supervisor, whose password is TAGSTEAD_PASSWORD")
	flags.StringVar(&params.DisplayName, "display-name", "", "name of the first supervisor")
	if err := parseFlags(flags, args); err != nil {
		return err
	}
	for _, name := range []string{"name", "time-zone", "email", "display-name"} {
		if flags.Lookup(name).Value.String() == "" {
			return fmt.Errorf("--%s is required", name)
		}
	}
	passwordHash, err := accounts.HashPassword(os.Getenv("TAGSTEAD_PASSWORD"))
	if err != nil {
		return fmt.Errorf("TAGSTEAD_PASSWORD: %w", err)
	}
	params.PasswordHash = passwordHash

	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	supervisor, err := organisation.Create(ctx, pool, params)
	if err != nil {
		return err
	}
	_, err = fmt.Println(supervisor.OrgID)
	return err
}
