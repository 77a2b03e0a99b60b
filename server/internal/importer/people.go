package importer

import (
	"context"
	"net/mail"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tagstead/server/api"
	"tagstead/server/internal/accounts"
	"tagstead/server/internal/codes"
	"tagstead/server/internal/database"
)

type person struct {
	ID           uuid.UUID
	Name         string
	StaffNumber  string
	MergedIntoID *uuid.UUID
	// Emails are the account's address and the imported ones.
	Emails []string

	isNew bool
}

// identity is what a row says about a person. Any part may be empty.
type identity struct {
	name, staffNumber, email string
}

type importedEmail struct {
	email  string
	userID uuid.UUID
}

// peopleIndex finds people by staff number, e-mail address or name, and plans the missing ones.
type peopleIndex struct {
	byID                   map[uuid.UUID]*person
	byStaffNumber, byEmail map[string]*person
	byName                 map[string][]*person
	created, edited        []*person
	addedEmails            []importedEmail
}

func loadPeopleIndex(ctx context.Context, db database.Querier, orgID uuid.UUID) (*peopleIndex, error) {
	rows, err := loadRows[person](ctx, db, `SELECT id, display_name, coalesce(staff_number, ''), merged_into_id,
			array_remove(array_agg(imported_emails.email) || user_profiles.email, NULL)
		FROM user_profiles
		LEFT JOIN imported_emails ON imported_emails.org_id = user_profiles.org_id AND user_id = id
		WHERE user_profiles.org_id = $1 GROUP BY user_profiles.org_id, id
		ORDER BY merged_into_id IS NULL, user_profiles.email NULLS FIRST`, orgID)
	index := &peopleIndex{
		byID: map[uuid.UUID]*person{}, byStaffNumber: map[string]*person{}, byEmail: map[string]*person{}, byName: map[string][]*person{},
	}
	for _, row := range rows {
		index.byID[row.ID] = row
	}
	// A later row replaces an earlier one in the indexes, so unmerged people and then accounts take precedence.
	for _, row := range rows {
		index.addToIndexes(row, followMerges(row, index.byID, func(p *person) *uuid.UUID { return p.MergedIntoID }))
	}
	return index, err
}

// addToIndexes makes the identifiers of source lead to target.
func (i *peopleIndex) addToIndexes(source, target *person) {
	if source.StaffNumber != "" {
		i.byStaffNumber[codes.ToKey(source.StaffNumber)] = target
	}
	for _, email := range source.Emails {
		i.byEmail[email] = target
	}
	if name := codes.ToNameKey(source.Name); !slices.Contains(i.byName[name], target) {
		i.byName[name] = append(i.byName[name], target)
	}
}

// readIdentity reads the name from nameField and the first and last name. That cell may hold an address instead.
func (i *peopleIndex) readIdentity(r *record, nameField api.ImportField) identity {
	firstName, name, lastName := r.readName(api.ImportFieldFirstName), r.readName(nameField), r.readName(api.ImportFieldLastName)
	email := accounts.NormaliseEmail(r.readName(api.ImportFieldEmail))
	if email == "" && isEmail(name) {
		email, name = accounts.NormaliseEmail(name), ""
	}
	if email != "" && !isEmail(email) {
		r.refuse(api.ImportFieldEmail, api.RefusalReasonInvalidEmail)
	}
	staffNumber := r.readCode(api.ImportFieldStaffNumber, func(code string) bool { return i.byStaffNumber[codes.ToKey(code)] != nil })
	return identity{name: truncateText(joinName(firstName, name, lastName), maxNameLength), staffNumber: staffNumber, email: email}
}

// joinName takes name as the missing part beside only "Prénom" or only "Apellidos", unless it contains the other part.
func joinName(firstName, name, lastName string) string {
	switch {
	case firstName != "" && lastName != "":
		return firstName + " " + lastName
	case slices.Contains(strings.Fields(name), firstName+lastName):
		return name
	default:
		return strings.TrimSpace(firstName + " " + name + " " + lastName)
	}
}

func isEmail(text string) bool {
	if !strings.Contains(text, "@") {
		return false
	}
	address, err := mail.ParseAddress(text)
	return err == nil && address.Address == text
}

// isCompatible reports whether nothing in the identity contradicts the person's staff number and addresses.
func (p *person) isCompatible(id identity) bool {
	return (id.staffNumber == "" || p.StaffNumber == "" || codes.ToKey(id.staffNumber) == codes.ToKey(p.StaffNumber)) &&
		(id.email == "" || len(p.Emails) == 0 || slices.Contains(p.Emails, id.email))
}

// isOtherPerson reports whether both the name and the staff number differ, as between users of a shared mailbox.
func (p *person) isOtherPerson(id identity) bool {
	return id.name != "" && codes.ToNameKey(id.name) != codes.ToNameKey(p.Name) && !p.isCompatible(identity{staffNumber: id.staffNumber})
}

// findPerson returns nil for a person who does not exist. It refuses nameField when several people fit.
func (i *peopleIndex) findPerson(r *record, nameField api.ImportField, id identity) *person {
	if found := i.byStaffNumber[codes.ToKey(id.staffNumber)]; found != nil {
		return found
	}
	if found := i.byEmail[id.email]; found != nil && !found.isOtherPerson(id) {
		return found
	}
	candidates := slices.DeleteFunc(slices.Clone(i.byName[codes.ToNameKey(id.name)]), func(p *person) bool { return !p.isCompatible(id) })
	if len(candidates) > 1 {
		r.refuse(nameField, api.RefusalReasonAmbiguousPerson)
	}
	if len(candidates) == 0 {
		return nil
	}
	return candidates[0]
}

func (i *peopleIndex) createPerson(id identity) *person {
	created := &person{ID: newID(), Name: id.name, StaffNumber: id.staffNumber, isNew: true}
	i.byID[created.ID] = created
	i.created = append(i.created, created)
	i.addToIndexes(created, created)
	i.addEmail(created, id.email)
	return created
}

// addStaffNumber numbers a person who has no number, so that a namesake with another number is a different person.
func (i *peopleIndex) addStaffNumber(target *person, staffNumber string) {
	if staffNumber == "" || target.StaffNumber != "" || i.byStaffNumber[codes.ToKey(staffNumber)] != nil {
		return
	}
	target.StaffNumber, i.byStaffNumber[codes.ToKey(staffNumber)] = staffNumber, target
	if !target.isNew {
		i.edited = append(i.edited, target)
	}
}

// addEmail reports whether email is new. It grants no access: only an invitation puts an address on a profile.
func (i *peopleIndex) addEmail(target *person, email string) bool {
	if email == "" || i.byEmail[email] != nil {
		return false
	}
	target.Emails, i.byEmail[email] = append(target.Emails, email), target
	i.addedEmails = append(i.addedEmails, importedEmail{email, target.ID})
	return true
}

func (i *peopleIndex) listBatches() []batch {
	const columns = "id display_name staff_number"
	getValues := func(p *person) []any { return []any{p.ID, p.Name, nilIfZero(p.StaffNumber)} }
	return []batch{
		newBatch(modeEdit, "user_profiles", columns, i.edited, getValues),
		newBatch(modeInsert, "user_profiles", columns, i.created, getValues),
		newBatch(modeInsertUnsynced, "imported_emails", "email user_id", i.addedEmails, func(e importedEmail) []any {
			return []any{e.email, e.userID}
		}),
	}
}
