package testsupport

import (
	"crypto/rand"
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tagstead/server/api"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/database"
	"tagstead/server/internal/organisation"
)

// Password is the password of every user that a fixture creates.
const Password = "correct horse battery"

// Organisation has one signed-in user per role, the category Laptop and the location Room 1.
type Organisation struct {
	ID         uuid.UUID
	Server     *Server
	Supervisor *Client
	Controller *Client
	Officer    *Client
	CategoryID string
	LocationID string
}

// NewOrganisation starts a server with one organisation. Most tests begin with it.
func NewOrganisation(t testing.TB) *Organisation {
	t.Helper()
	return NewServer(t).CreateOrganisation()
}

// CreateOrganisation adds an organisation in the time zone Europe/London to the server.
func (s *Server) CreateOrganisation() *Organisation {
	s.t.Helper()
	supervisor, err := organisation.Create(s.t.Context(), s.Pool, organisation.CreateParams{
		Name: "Test Council", TimeZone: "Europe/London",
		Email: generateEmail(), DisplayName: "Test supervisor", PasswordHash: s.hashPassword(),
	})
	require.NoError(s.t, err)

	org := &Organisation{ID: supervisor.OrgID, Server: s, Supervisor: s.signIn(supervisor)}
	org.Controller = org.CreateUser(api.RoleController)
	org.Officer = org.CreateUser(api.RoleOfficer)
	org.CategoryID = org.Supervisor.MustInsert("categories", Object{"name": "Laptop"})
	org.LocationID = org.Supervisor.MustInsert("locations", Object{"name": "Room 1", "kind": "room"})
	return org
}

// CreateUser adds a signed-in user.
func (o *Organisation) CreateUser(role api.Role) *Client {
	t := o.Server.t
	t.Helper()
	request := api.CreateUserRequest{DisplayName: "Test " + string(role), Email: generateEmail(), Role: role}
	var profile api.UserProfile
	o.Server.Write(o.ID, func(tx *database.WriteTx) (err error) {
		if profile, err = accounts.CreateUser(t.Context(), tx, request, nil); err != nil {
			return err
		}
		return accounts.StorePassword(t.Context(), tx, o.ID, profile.ID, o.Server.hashPassword())
	})
	return o.Server.signIn(profile)
}

// NewAssetInsert returns the registration of an asset with a unique code. overrides replace its payload fields.
func (o *Organisation) NewAssetInsert(overrides Object) Change {
	payload := Object{
		"code": "A-" + rand.Text(), "description": "Dell Latitude", "condition": "good",
		"category_id": o.CategoryID, "location_id": o.LocationID,
	}
	maps.Copy(payload, overrides)
	return NewInsert("assets", payload)
}

// CreateAsset registers an asset as the officer and returns its id.
func (o *Organisation) CreateAsset(overrides Object) string {
	o.Server.t.Helper()
	change := o.NewAssetInsert(overrides)
	o.Officer.MustPush(change)
	return change.RecordID
}

func (s *Server) signIn(profile api.UserProfile) *Client {
	s.t.Helper()
	session, err := s.Accounts.StartSession(s.t.Context(), profile)
	require.NoError(s.t, err)
	client := s.NewClient()
	client.Session, client.UserID = session, profile.ID.String()
	return client
}

func (s *Server) hashPassword() []byte {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(s.t, err)
	return passwordHash
}

func generateEmail() string {
	return uuid.NewString() + "@example.org"
}
