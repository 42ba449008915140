// SCAFFOLD
pub fn list_authorization_rules() -> Vec<crate::authorization::Rule> {
    Vec::new()
}
