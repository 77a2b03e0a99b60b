package organisation

import (
	"context"
	"fmt"
	"time"
	_ "time/tzdata" // A container image may have no time zone database.

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tagstead/server/api"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/changes"
	"tagstead/server/internal/contract"
	"tagstead/server/internal/database"
	"tagstead/server/internal/organisation/organisationdb"
	"tagstead/server/internal/problem"
)

// CreateParams describes a new organisation and its first supervisor.
type CreateParams struct {
	Name         string
	TimeZone     string
	Email        string
	DisplayName  string
	PasswordHash []byte
}

// Create creates an organisation and returns the profile of its first supervisor.
func Create(ctx context.Context, pool *pgxpool.Pool, params CreateParams) (supervisor api.UserProfile, err error) {
	if err := params.validate(); err != nil {
		return supervisor, err
	}
	orgID := uuid.New()
	err = pgx.BeginFunc(ctx, pool, func(outerTx pgx.Tx) error {
		err := organisationdb.New(outerTx).InsertOrganisation(ctx, organisationdb.InsertOrganisationParams{
			ID: orgID, Name: params.Name, TimeZone: params.TimeZone,
		})
		if err != nil {
			return fmt.Errorf("insert the organisation: %w", err)
		}
		return database.Write(ctx, outerTx, orgID, func(tx *database.WriteTx) error {
			request := api.CreateUserRequest{DisplayName: params.DisplayName, Email: params.Email, Role: api.RoleSupervisor}
			if supervisor, err = accounts.CreateUser(ctx, tx, request, nil); err != nil {
				return err
			}
			return accounts.StorePassword(ctx, tx, orgID, supervisor.ID, params.PasswordHash)
		})
	})
	return supervisor, err
}

func (p CreateParams) validate() error {
	if err := contract.Validate("OrganisationUpdate", map[string]any{"name": p.Name}); err != nil {
		return err
	}
	if err := contract.Validate("UserProfileInsert", map[string]any{"display_name": p.DisplayName}); err != nil {
		return err
	}
	return validateTimeZone(p.TimeZone)
}

func updateOrganisation(ctx context.Context, tx *database.WriteTx, change changes.Change, payload api.OrganisationUpdate) error {
	if payload.TimeZone != nil {
		if err := validateTimeZone(*payload.TimeZone); err != nil {
			return err
		}
	}
	return changes.UpdatePayload(ctx, tx, change, payload)
}

func validateTimeZone(name string) error {
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return problem.InvalidValue("time_zone", "must be an IANA time zone such as Europe/London")
	}
	return nil
}
