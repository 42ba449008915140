//! A workspace's people in memory, for the rules that span several of them.

use std::collections::{BTreeSet, HashMap, HashSet};

use sqlx::SqliteConnection;
use uuid::Uuid;

use super::model::{Person, PersonStatus};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::members::Role;

#[derive(Clone)]
pub struct Roster {
    people_by_email: HashMap<String, Person>,
}

impl Roster {
    pub async fn load(connection: &mut SqliteConnection, workspace_id: Uuid) -> sqlx::Result<Self> {
        let people = queries::list_all_people(connection, workspace_id).await?;
        let entries = people.into_iter().map(|person| (person.email.clone(), person));
        Ok(Self { people_by_email: entries.collect() })
    }

    pub fn find_person(&self, email: &str) -> Option<&Person> {
        self.people_by_email.get(email)
    }

    pub fn get_person(&self, id: Uuid, status: PersonStatus) -> ApiResult<&Person> {
        let mut people = self.people_by_email.values();
        people.find(|person| person.id == id && person.status == status).ok_or_else(|| {
            ApiError::not_found(format!("no person has id {id} and status {status:?}"))
        })
    }

    pub fn find_manager(&self, person: &Person) -> Option<&Person> {
        self.find_person(person.position.manager_email.as_deref()?)
    }

    /// Returns the people for whom `is_included` holds, by name.
    pub fn list_people(&self, is_included: impl Fn(&Person) -> bool) -> Vec<&Person> {
        let mut people: Vec<&Person> =
            self.people_by_email.values().filter(|person| is_included(person)).collect();
        people.sort_by_cached_key(|person| (person.name.to_lowercase(), person.id));
        people
    }

    /// Returns the members and invitees whose manager is `manager`.
    pub fn list_direct_reports(&self, manager: &Person) -> Vec<&Person> {
        self.list_people(|person| {
            person.status != PersonStatus::Deactivated
                && person.position.manager_email.as_ref() == Some(&manager.email)
        })
    }

    pub fn list_teams(&self) -> BTreeSet<&str> {
        self.people_by_email.values().filter_map(|person| person.position.team.as_deref()).collect()
    }

    pub fn count_active_admins(&self) -> usize {
        self.people_by_email.values().filter(|person| is_active_admin(person)).count()
    }

    pub fn is_last_admin(&self, person: &Person) -> bool {
        is_active_admin(person) && self.count_active_admins() == 1
    }

    /// Whether `manager` is above `person`, directly or through others.
    pub(super) fn reports_to(&self, person: &Person, manager: &Person) -> bool {
        std::iter::successors(self.find_manager(person), |current| self.find_manager(current))
            .take(self.people_by_email.len())
            .any(|current| current.email == manager.email)
    }

    pub(super) fn insert_person(&mut self, person: Person) {
        self.people_by_email.insert(person.email.clone(), person);
    }

    /// Returns the emails of everyone who is their own manager, directly or through others.
    pub(super) fn list_emails_in_cycles(&self) -> HashSet<&str> {
        let (mut visited_emails, mut cyclic_emails) = (HashSet::new(), HashSet::new());
        for start in self.people_by_email.values() {
            let mut path = Vec::new();
            let mut current = Some(start);
            while let Some(person) = current.filter(|person| visited_emails.insert(&person.email)) {
                path.push(person.email.as_str());
                current = self.find_manager(person);
            }
            if let Some(repeated) = current {
                cyclic_emails.extend(path.into_iter().skip_while(|email| *email != repeated.email));
            }
        }
        cyclic_emails
    }
}

pub(super) fn is_active_admin(person: &Person) -> bool {
    person.status == PersonStatus::Active && person.position.role == Role::Admin
}
